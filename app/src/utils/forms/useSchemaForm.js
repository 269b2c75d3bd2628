import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { useLeaveWarning } from "./useLeaveWarning";

/**
 * react-hook-form, checked by the schema that the server uses.
 * @param {object} schema - A zod schema from domain/schemas
 * @param {Function} toInput - Turns what was typed into what the schema takes, where the two differ
 * @param {Function} onSubmit - Gets the parsed values. It may navigate away; what it throws is shown inline
 * @param {boolean} warnOnLeave - Asks before a changed form is dropped
 * @returns What `useForm` does, with `submit`, `submitting` and `formError` (a refusal that names no field)
 */
export function useSchemaForm({ schema, defaultValues, toInput = (values) => values, onSubmit, warnOnLeave = true }) {
  const form = useForm({ defaultValues, resolver: (values, ...rest) => zodResolver(schema)(toInput(values), ...rest) });
  const { errors, isDirty, isSubmitting } = form.formState;
  const sending = useRef(false);

  useLeaveWarning(warnOnLeave && isDirty, () => sending.current);

  function showRefusal({ message, fields }) {
    const inline = Object.entries(fields ?? {}).filter(([name]) => name in form.getValues());
    inline.forEach(([name, text], index) => form.setError(name, { message: text }, { shouldFocus: index === 0 }));
    if (inline.length === 0) form.setError("root.server", { message });
  }

  async function send(values) {
    if (sending.current) return;
    sending.current = true;
    try {
      await onSubmit(values);
      // What was saved is no longer a change to warn about.
      form.reset(form.getValues());
    } catch (error) {
      showRefusal(error);
    } finally {
      sending.current = false;
    }
  }

  return {
    ...form,
    submit: () => form.handleSubmit(send)(),
    submitting: isSubmitting,
    formError: errors.root?.server?.message,
  };
}
