import { CODE_LENGTH, CODE_MINUTES, codeIn, formatPhone } from "../../../../../domain/account";
import { codeSchema } from "../../../../../domain/schemas/account";
import { Banner, Button, FormField, Text } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { toast } from "../../../utils/toast";
import ResendButton from "./ResendButton";
import useStyles from "./styles";

/**
 * Takes the code of a `request` from useCodeRequest, and submits as soon as it is complete.
 * @param {Function} onSubmit - Gets `{ requestId, code }`
 */
export default function CodeForm({ request: { sent, send }, submitLabel, onSubmit }) {
  const styles = useStyles();
  const { email, phone } = sent.address;
  const form = useSchemaForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    onSubmit: ({ code }) => onSubmit({ requestId: sent.requestId, code }),
    warnOnLeave: false,
  });

  function enter(text) {
    const code = codeIn(text);
    if (code === form.getValues("code")) return;
    form.setValue("code", code);
    form.clearErrors();
    if (code.length === CODE_LENGTH) form.submit();
  }

  async function resend() {
    try {
      await send(sent.address);
      form.resetField("code", { defaultValue: "" });
      toast("New code sent. Use the newest one.");
    } catch (error) {
      form.setError("code", { message: error.message });
    }
  }

  return (
    <>
      <Text color="secondary">
        {"We sent a code to "}
        <Text variant="strong">{email ?? formatPhone(phone)}</Text>
        {`. It works for ${CODE_MINUTES} minutes.`}
      </Text>
      <FormField
        form={form}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        hint={email ? "Not there? Look in your junk folder." : "A text can take a minute to arrive."}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        contentStyle={styles.digits}
        onChangeText={enter}
        onSubmitEditing={form.submit}
      />
      <Banner tone="danger" message={form.formError} />
      <Button label={submitLabel} loading={form.submitting} onPress={form.submit} />
      <ResendButton key={sent.requestId} sentAt={sent.at} onResend={resend} />
    </>
  );
}
