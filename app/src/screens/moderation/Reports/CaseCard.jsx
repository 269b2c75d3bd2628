import { View } from "react-native";
import { REPORT_REASON_LABELS } from "../../../../../domain/moderation";
import { Banner, Button, ButtonRow, IconButton, Pill, SectionCard, Text } from "../../../components";
import { navigate } from "../../../utils/navigation";
import Byline from "../Byline";
import { nameOf } from "../people";
import { useAge } from "../useAge";
import { progressOf } from "../useQueue";
import Evidence from "./Evidence";
import useStyles from "./styles";

const KINDS = {
  event: { label: "Event", screen: "EventDetail", opens: "Open the event" },
  listing: { label: "Listing", screen: "ListingDetail", opens: "Open the listing" },
  user: { label: "Person", screen: "Seller", opens: "Open their listings" },
};

const STATE_NOTICES = {
  hidden: { tone: "warning", icon: "eye-off-outline", message: "Hidden from students for now." },
  deleted: { tone: "neutral", icon: "trash-outline", message: "Deleted since it was reported." },
};

function Complaint({ report: { reason, note, reporter, createdAt } }) {
  const styles = useStyles();
  return (
    <View style={styles.complaint}>
      <View style={styles.line}>
        <Pill tone="danger" icon="flag-outline" label={REPORT_REASON_LABELS[reason]} />
        <Text variant="caption">{`${reporter?.displayName ?? "Anonymous"} · ${useAge(createdAt)}`}</Text>
      </View>
      {note && <Text selectable>{note}</Text>}
    </View>
  );
}

export default function CaseCard({ reported, underWay, onDecide }) {
  const { author, copy, reports, targetId, targetState, targetType, versions, waitingSince } = reported;
  const kind = KINDS[targetType];
  const exists = targetState !== "deleted";
  const canHide = exists && targetType !== "user";
  const decides = (action) => ({ onPress: () => onDecide(action), ...progressOf(action, underWay) });

  return (
    <SectionCard role="group" aria-label={copy?.title ?? nameOf(author)}>
      <Byline person={author} what={`${kind.label} reported`} when={waitingSince}>
        {exists && (
          <IconButton
            icon="open-outline"
            size={20}
            label={kind.opens}
            onPress={() => navigate(kind.screen, { id: targetId })}
          />
        )}
      </Byline>
      <Banner {...STATE_NOTICES[targetState]} />
      {versions.map((report) => (
        <Evidence key={report.id} report={report} />
      ))}
      {reports.map((report) => (
        <Complaint key={report.id} report={report} />
      ))}
      <ButtonRow>
        <Button variant="secondary" label="Dismiss" {...decides("dismiss")} />
        {canHide && <Button label="Hide content" {...decides("hide")} />}
        <Button
          variant={canHide ? "text" : "secondary"}
          color="danger"
          icon="ban-outline"
          label="Ban user"
          {...decides("ban")}
        />
      </ButtonRow>
    </SectionCard>
  );
}
