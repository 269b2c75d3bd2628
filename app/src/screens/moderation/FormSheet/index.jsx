import { Banner, Button, ButtonRow, Sheet } from "../../../components";
import { useUser } from "../../../session";
import { confirmDiscard } from "../../../utils/forms/useLeaveWarning";
import { attemptIfConfirmed } from "../store";

/**
 * A short form in a sheet, which asks before it drops what was typed.
 * @param {object} form - From useSchemaForm
 * @param {object} submit - Props for the main Button
 * @param {{name: string, remove: Function}} removal - Adds a Remove button
 */
export default function FormSheet({ form, title, submit, removal, onClose, children }) {
  const { isDirty } = form.formState;
  // If the session ends, the sheet makes way for signing in and then returns with what was typed.
  const signedIn = Boolean(useUser());

  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  async function remove() {
    const question = {
      title: `Remove “${removal.name}”?`,
      message: "It will be gone for everyone.",
      confirmLabel: "Remove",
      icon: "trash-outline",
      destructive: true,
    };
    if (await attemptIfConfirmed(question, removal.remove, "Removed.")) onClose();
  }

  const footer = (
    <ButtonRow>
      {removal && <Button variant="secondary" color="danger" icon="trash-outline" label="Remove" onPress={remove} />}
      <Button loading={form.submitting} onPress={form.submit} {...submit} />
    </ButtonRow>
  );

  return (
    <Sheet visible={signedIn} guarded={isDirty} title={title} onClose={close} footer={footer}>
      {children}
      <Banner tone="danger" message={form.formError} />
    </Sheet>
  );
}
