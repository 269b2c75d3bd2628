import { emailSchema, phoneSchema } from "../../../../../domain/schemas/account";
import { Banner, Button, FormField } from "../../../components";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { useCampus } from "../../campus/store";
import { phoneField } from "../fields";

const byEmail = (campus) => ({
  schema: emailSchema,
  field: {
    name: "email",
    label: "Campus email",
    placeholder: `you@${campus.emailDomains[0]}`,
    hint: "New or returning, you just need a code.",
    inputMode: "email",
    autoComplete: "email",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  other: { label: "Use my phone number", address: { phone: "" } },
});

const BY_PHONE = {
  schema: phoneSchema,
  field: { ...phoneField, hint: "The number that you confirmed in Profile." },
  other: { label: "Use my campus email", address: { email: "" } },
};

/** Asks where the code should go. `address` is `{ email }` or `{ phone }`, and `onSwitch` gets the other kind. */
export default function AddressForm({ address, onSwitch, onSubmit, children }) {
  const campus = useCampus((state) => state.campus);
  const { schema, field, other } = "phone" in address ? BY_PHONE : byEmail(campus);
  const form = useSchemaForm({ schema, defaultValues: address, onSubmit, warnOnLeave: false });

  return (
    <>
      <FormField form={form} {...field} enterKeyHint="send" onSubmitEditing={form.submit} />
      {children}
      <Banner tone="danger" message={form.formError} />
      <Button label="Send code" loading={form.submitting} onPress={form.submit} />
      {campus.smsSignIn && <Button variant="text" label={other.label} onPress={() => onSwitch(other.address)} />}
    </>
  );
}
