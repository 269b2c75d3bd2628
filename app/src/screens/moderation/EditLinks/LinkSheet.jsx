import { useController } from "react-hook-form";
import { campusLinkSchema } from "../../../../../domain/schemas/campus";
import { FormField, SegmentedTabs } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { deleteLink, saveLink } from "../api";
import FormSheet from "../FormSheet";

const KINDS = [
  { value: "emergency", label: "Emergency" },
  { value: "link", label: "Quick link" },
];

export default function LinkSheet({ link: { id, label, kind, value }, onClose }) {
  const form = useSchemaForm({
    schema: campusLinkSchema,
    defaultValues: { label, kind, value },
    onSubmit: (values) => saveLink(id, values).then(onClose),
  });
  const { field: section } = useController({ control: form.control, name: "kind" });

  return (
    <FormSheet
      form={form}
      title={id ? "Edit contact or link" : "New contact or link"}
      submit={{ label: "Save" }}
      removal={id && { name: label, remove: () => deleteLink(id) }}
      onClose={onClose}
    >
      <SegmentedTabs label="Section" options={KINDS} value={section.value} onChange={section.onChange} />
      <FormField form={form} name="label" label="Name" />
      <FormField
        form={form}
        name="value"
        label="Phone number or web address"
        hint="Such as (555) 555-0100, or an address that starts with https://"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
