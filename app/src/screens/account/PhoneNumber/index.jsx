import { formatPhone } from "../../../../../domain/account";
import { phoneSchema } from "../../../../../domain/schemas/account";
import { Banner, Button, FormField, Group, Row, Screen, SectionCard, Text } from "../../../components";
import { useUser } from "../../../session";
import { confirm } from "../../../utils/confirm";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { toast, toastError } from "../../../utils/toast";
import CodeForm from "../CodeForm";
import { phoneField } from "../fields";
import { confirmPhone, removePhone, requestPhoneCode } from "../store";
import { useCodeRequest } from "../useCodeRequest";

async function askToRemove() {
  const agreed = await confirm({
    title: "Remove this number?",
    message: "You can still sign in with your campus email.",
    confirmLabel: "Remove",
    icon: "call-outline",
    destructive: true,
  });
  if (agreed) await removePhone().then(() => toast("Phone number removed."), toastError);
}

export default function PhoneNumber({ navigation }) {
  const phone = useUser()?.phone;
  const request = useCodeRequest(requestPhoneCode);
  const form = useSchemaForm({
    schema: phoneSchema,
    defaultValues: { phone: "" },
    onSubmit: request.send,
    warnOnLeave: false,
  });

  async function finish(answer) {
    await confirmPhone(answer);
    toast("Phone number confirmed.");
    navigation.goBack();
  }

  if (request.sent) {
    return (
      <Screen title="Phone number">
        <SectionCard title="Check your texts">
          <CodeForm request={request} submitLabel="Confirm number" onSubmit={finish} />
        </SectionCard>
        <Button variant="text" icon="arrow-back" label="Use another number" onPress={request.forget} />
      </Screen>
    );
  }

  return (
    <Screen title="Phone number" footer={<Button label="Send code" loading={form.submitting} onPress={form.submit} />}>
      {phone ? (
        <Group>
          <Row
            icon="checkmark-circle-outline"
            title={formatPhone(phone)}
            subtitle="You can sign in with this number."
          />
          <Row icon="trash-outline" title="Remove number" destructive endIcon={null} onPress={askToRemove} />
        </Group>
      ) : null}
      <SectionCard>
        <Text color="secondary">
          {phone
            ? "Got a new number? Confirm it to replace this one."
            : "Confirm a number to get sign-in codes by text."}
        </Text>
        <FormField form={form} {...phoneField} hint="Other students never see it." onSubmitEditing={form.submit} />
        <Banner tone="danger" message={form.formError} />
      </SectionCard>
    </Screen>
  );
}
