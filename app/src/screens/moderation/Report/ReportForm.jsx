import { useController } from "react-hook-form";
import {
  REPORT_NOTE_LIMITS,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  REPORTED_MESSAGE_COUNT,
  TARGET_NOUNS,
} from "../../../../../domain/moderation";
import { reportSchema } from "../../../../../domain/schemas/moderation";
import {
  Banner,
  Button,
  FieldError,
  FormField,
  Group,
  Icon,
  Row,
  Screen,
  SectionCard,
  SectionTitle,
} from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { postReport } from "../api";

const REASONS = {
  spam: { icon: "megaphone-outline", subtitle: "Ads or repeated posts" },
  scam: { icon: "cash-outline", subtitle: "Fake, stolen, or after your money" },
  offensive: { icon: "hand-left-outline", subtitle: "Harassment, hate or explicit content" },
  inaccurate: { icon: "help-circle-outline", subtitle: "Wrong or misleading details" },
  other: { icon: "flag-outline", subtitle: "Tell us in the note" },
};

function Reasons({ form, question }) {
  const { field } = useController({ control: form.control, name: "reason" });
  return (
    <Group role="radiogroup" aria-label={question}>
      {REPORT_REASONS.map((reason) => {
        const chosen = field.value === reason;
        return (
          <Row
            key={reason}
            role="radio"
            aria-checked={chosen}
            title={REPORT_REASON_LABELS[reason]}
            trailing={
              <Icon
                name={chosen ? "radio-button-on" : "radio-button-off"}
                size={22}
                color={chosen ? "action" : "secondary"}
              />
            }
            endIcon={null}
            onPress={() => field.onChange(reason)}
            {...REASONS[reason]}
          />
        );
      })}
    </Group>
  );
}

export default function ReportForm({ target, onSent }) {
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { reason: null, note: "" },
    toInput: (values) => ({ ...target, ...values }),
    onSubmit: async (report) => onSent(await postReport(report)),
  });
  const { reason, targetType, targetId, threadId } = form.formState.errors;
  const question = `Why are you reporting this ${TARGET_NOUNS[target.targetType] ?? "post"}?`;
  const evidence = target.threadId
    ? `the last ${REPORTED_MESSAGE_COUNT} messages of this conversation`
    : "what you are reporting";

  const footer = (
    <>
      <FieldError message={form.formError ?? (reason ?? targetType ?? targetId ?? threadId)?.message} />
      <Button label="Send report" icon="flag-outline" loading={form.submitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title="Report" footer={footer}>
      <SectionTitle title={question} />
      <Reasons form={form} question={question} />
      <SectionCard>
        <FormField form={form} name="note" label="Note (optional)" multiline limit={REPORT_NOTE_LIMITS.max} />
      </SectionCard>
      <Banner
        icon="lock-closed-outline"
        message={`Moderators will see your name, your note and ${evidence}. The other person isn’t told who reported them.`}
      />
    </Screen>
  );
}
