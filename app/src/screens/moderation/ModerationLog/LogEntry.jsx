import { EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { AccentCard, Button, IconText, IconTile, Text } from "../../../components";
import { undoDecision } from "../api";
import { nameOf } from "../people";
import { attemptIfConfirmed } from "../store";
import { useAge } from "../useAge";
import useStyles from "./styles";

const EVENT_RETURNS = "The event goes back to the pending queue, and its submitter is told.";
const CATEGORY_RETURNS = "It goes back to the category that it had, unless it has been moved again since.";
const REPORTS_RETURN = "Any reports that this decision closed go back to the queue.";

const ACTIONS = {
  approve: { icon: "checkmark", tone: "success", verb: "Approved", undo: "Undo", effect: EVENT_RETURNS },
  reject: { icon: "close", tone: "warning", verb: "Rejected", undo: "Undo", effect: EVENT_RETURNS },
  dismiss: { icon: "flag-outline", tone: "info", verb: "Dismissed reports on", undo: "Undo", effect: REPORTS_RETURN },
  hide: { icon: "eye-off-outline", tone: "warning", verb: "Hid", undo: "Unhide", effect: REPORTS_RETURN },
  ban: { icon: "ban-outline", tone: "danger", verb: "Banned", undo: "Unban", effect: REPORTS_RETURN },
  categorize: { icon: "pricetag-outline", tone: "info", verb: "Moved", undo: "Undo", effect: CATEGORY_RETURNS },
};

/** What the decision was about, and a line of context. */
function describe({ action, author, targetType, title, category }) {
  if (targetType === "user") return [nameOf(author)];
  const post = title ? `“${title}”` : `a deleted ${targetType}`;
  if (category) return [`${post} to ${EVENT_CATEGORY_LABELS[category]}`];
  return action === "ban" ? [nameOf(author), `For ${post}`] : [post, author && `Posted by ${author.displayName}`];
}

export default function LogEntry({ entry, onChanged }) {
  const styles = useStyles();
  const { icon, tone, verb, undo, effect } = ACTIONS[entry.action];
  const [subject, context] = describe(entry);
  const summary = `${verb} ${subject}`;

  async function takeBack() {
    const question = {
      title: "Undo this decision?",
      message: `${summary}. ${effect}`,
      confirmLabel: undo,
      icon: "arrow-undo-outline",
    };
    const outcome = ({ action, author }) =>
      action === "ban" && author?.banned
        ? `Undone, but another ban on ${author.displayName} still stands.`
        : "Decision undone.";
    await attemptIfConfirmed(question, () => undoDecision(entry.id), outcome);
    onChanged();
  }

  return (
    <AccentCard
      role="group"
      aria-label={summary}
      leading={<IconTile round icon={icon} tone={entry.undoneAt ? "neutral" : tone} />}
      trailing={!entry.undoneAt && <Button variant="text" label={undo} onPress={takeBack} style={styles.undo} />}
    >
      <Text variant="strong" color={entry.undoneAt ? "secondary" : "text"}>
        {summary}
      </Text>
      {context && <Text variant="caption">{context}</Text>}
      {entry.reason && <Text variant="caption">{`Reason: ${entry.reason}`}</Text>}
      <IconText icon="shield-outline">{`${nameOf(entry.moderator)} · ${useAge(entry.createdAt)}`}</IconText>
      {entry.undoneAt && <IconText icon="arrow-undo-outline">{`Undone by ${nameOf(entry.undoneBy)}`}</IconText>}
    </AccentCard>
  );
}
