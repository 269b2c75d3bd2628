import { useWatch } from "react-hook-form";
import { REJECT_REASON_LIMITS } from "../../../../../domain/moderation";
import { rejectionSchema } from "../../../../../domain/schemas/moderation";
import { Chip, ChipRow, FormField, Text } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import FormSheet from "../FormSheet";
import { nameOf } from "../people";

const COMMON_REASONS = {
  "Missing details": "Please add what the event is, and exactly where and when it takes place.",
  "Already listed": "This event is already on Belltower.",
  Advertising: "Belltower lists campus events, not advertising.",
  "Against the rules": "This goes against the community rules, which you can read under About.",
};

export default function RejectSheet({ event, onReject, onClose }) {
  const form = useSchemaForm({ schema: rejectionSchema, defaultValues: { reason: "" }, onSubmit: onReject });
  const reason = useWatch({ control: form.control, name: "reason" });

  return (
    <FormSheet form={form} title="Reject event" submit={{ label: "Reject event", variant: "danger" }} onClose={onClose}>
      <Text variant="strong">{event.title}</Text>
      <ChipRow wrap label="Common reasons">
        {Object.entries(COMMON_REASONS).map(([label, sentence]) => (
          <Chip
            key={label}
            label={label}
            selected={reason === sentence}
            onPress={() => form.setValue("reason", sentence, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <FormField
        form={form}
        name="reason"
        label="Reason"
        hint={`${nameOf(event.submitter)} will see this, but not your name.`}
        multiline
        limit={REJECT_REASON_LIMITS.max}
      />
    </FormSheet>
  );
}
