import { profileSchema } from "../../../../../domain/schemas/account";
import { Banner, Button, FormField, Text } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { navigate } from "../../../utils/navigation";
import { displayNameField } from "../fields";

export default function NameForm({ onSubmit }) {
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: "" },
    onSubmit,
    warnOnLeave: false,
  });
  return (
    <>
      <Text color="secondary">Your email is confirmed. By joining, you agree to the community rules.</Text>
      <FormField form={form} {...displayNameField} autoFocus onSubmitEditing={form.submit} />
      <Banner tone="danger" message={form.formError} />
      <Button label="Create account" loading={form.submitting} onPress={form.submit} />
      <Button variant="text" label="Rules and privacy" onPress={() => navigate("About")} />
    </>
  );
}
