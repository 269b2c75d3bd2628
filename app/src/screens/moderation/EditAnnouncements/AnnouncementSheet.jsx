import { useController } from "react-hook-form";
import { ANNOUNCEMENT_LIMITS, announcementSchema } from "../../../../../domain/schemas/campus";
import { Chip, ChipRow, FormField, Text } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { toast } from "../../../utils/toast";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import { deleteAnnouncement, saveAnnouncement } from "../api";
import FormSheet from "../FormSheet";
import { expiryChoices } from "./expiry";

export default function AnnouncementSheet({ announcement: { id, title, body, expiresAt }, onClose }) {
  const form = useSchemaForm({
    schema: announcementSchema,
    defaultValues: { title, body, expiresAt },
    async onSubmit(values) {
      await saveAnnouncement(id, values);
      toast(id ? "Announcement saved." : "Announcement posted.");
      onClose();
    },
  });
  const { field: expiry } = useController({ control: form.control, name: "expiresAt" });
  const choices = expiryChoices(expiresAt, useNow(), useTimeZone());

  return (
    <FormSheet
      form={form}
      title={id ? "Edit announcement" : "New announcement"}
      submit={{ label: id ? "Save" : "Post" }}
      removal={id && { name: title, remove: () => deleteAnnouncement(id) }}
      onClose={onClose}
    >
      <FormField form={form} name="title" label="Title" limit={ANNOUNCEMENT_LIMITS.title.max} />
      <FormField form={form} name="body" label="Message" multiline limit={ANNOUNCEMENT_LIMITS.body.max} />
      <Text variant="label">Show on Home</Text>
      <ChipRow wrap label="Show on Home">
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            selected={expiry.value === choice.expiresAt}
            onPress={() => expiry.onChange(choice.expiresAt)}
          />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
