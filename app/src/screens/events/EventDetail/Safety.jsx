import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { Button, ButtonRow, Chip, ChipRow, Group, Row, Sheet } from "../../../components";
import { useUser } from "../../../session";
import { blockUser, correctCategory, hideEvent, openReport } from "../../moderation/store";
import { dropEvents } from "../store";

function ReportAndBlock({ event }) {
  const navigation = useNavigation();

  async function block() {
    if (await blockUser({ id: event.submitterId, displayName: event.organizer })) navigation.goBack();
  }

  return (
    <ButtonRow>
      <Button
        variant="text"
        color="secondary"
        icon="flag-outline"
        label="Report"
        onPress={() => openReport({ targetType: "event", targetId: event.id })}
      />
      <Button variant="text" color="secondary" icon="ban-outline" label="Block submitter" onPress={block} />
    </ButtonRow>
  );
}

function ModeratorTools({ event, onChange }) {
  const [choosing, setChoosing] = useState(false);

  async function hide() {
    if (!(await hideEvent(event.id))) return;
    await onChange();
    dropEvents(({ id }) => id === event.id);
  }

  async function correct(category) {
    setChoosing(false);
    if (await correctCategory(event.id, category)) onChange();
  }

  return (
    <>
      <Group title="Moderator" icon="shield-checkmark-outline">
        <Row
          icon="pricetag-outline"
          title="Correct category"
          subtitle={EVENT_CATEGORY_LABELS[event.category]}
          onPress={() => setChoosing(true)}
        />
        <Row destructive icon="eye-off-outline" title="Hide event" endIcon={null} onPress={hide} />
      </Group>
      <Sheet visible={choosing} title="Correct category" onClose={() => setChoosing(false)}>
        <ChipRow wrap label="Category">
          {Object.entries(EVENT_CATEGORY_LABELS).map(([category, label]) => (
            <Chip
              key={category}
              label={label}
              selected={category === event.category}
              onPress={() => correct(category)}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}

/** Students can report only what other students submitted. A moderator can hide any event. */
export default function Safety({ event, onChange }) {
  const user = useUser();
  if (event.status !== "approved") return null;
  return (
    <>
      {user?.role === "moderator" && <ModeratorTools event={event} onChange={onChange} />}
      {event.sourceType === "user" && event.submitterId !== user?.id && <ReportAndBlock event={event} />}
    </>
  );
}
