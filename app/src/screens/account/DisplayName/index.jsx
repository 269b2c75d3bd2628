import { profileSchema } from "../../../../../domain/schemas/account";
import { Banner, Button, FormField, Screen, SectionCard } from "../../../components";
import { useUser } from "../../../session";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { toast } from "../../../utils/toast";
import { displayNameField } from "../fields";
import { saveProfile } from "../store";

export default function DisplayName({ navigation }) {
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName: useUser()?.displayName },
    async onSubmit(profile) {
      await saveProfile(profile);
      toast("Display name saved.");
      navigation.goBack();
    },
  });

  return (
    <Screen title="Your name" footer={<Button label="Save" loading={form.submitting} onPress={form.submit} />}>
      <SectionCard>
        <FormField form={form} {...displayNameField} autoFocus onSubmitEditing={form.submit} />
        <Banner tone="danger" message={form.formError} />
      </SectionCard>
    </Screen>
  );
}
