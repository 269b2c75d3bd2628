import { useCallback, useEffect, useRef, useState } from "react";
import { newListingSchema } from "../../../../../domain/schemas/market";
import { Banner, Button, ButtonRow, FieldError, Screen, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import Fields from "./Fields";
import { toListing } from "./values";

/**
 * The listing form. Children go above its fields.
 * @param {Array<{label: string, onSubmit: Function}>} buttons - Each gets the checked fields, and those at first
 * @param {Function} onChange - Keeps what is typed. Without it, the form warns before it is dropped
 */
export default function Editor({ title, values, buttons, onChange, children }) {
  const [waitingFor, setWaitingFor] = useState(null);
  const followPhotos = useCallback((busy, reason) => setWaitingFor(busy ? reason : null), []);
  const [pressedLabel, setPressedLabel] = useState(null);
  const [opened] = useState(() => toListing(values));
  const send = useRef(null);
  const page = useRef(null);
  const form = useSchemaForm({
    schema: newListingSchema,
    defaultValues: values,
    toInput: toListing,
    onSubmit: (fields) => send.current(fields, opened),
    warnOnLeave: !onChange,
  });
  const { subscribe } = form;
  const faulty = Object.keys(form.formState.errors).some((name) => name in values);

  // A reset after posting names no field, and must not bring the draft back.
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: (change) => change.name && onChange?.({ ...change.values }) }),
    [subscribe, onChange],
  );

  async function submit(label, onSubmit) {
    send.current = onSubmit;
    setPressedLabel(label);
    await form.submit();
    // These take no focus, so nothing else would bring their errors into view.
    if (["photoKeys", "category"].some((name) => form.getFieldState(name).invalid)) page.current?.scrollTo({ y: 0 });
  }

  const actions = buttons.map(({ label, onSubmit, ...button }) => (
    <Button
      key={label}
      label={label}
      disabled={Boolean(waitingFor) || (form.submitting && label !== pressedLabel)}
      loading={form.submitting && label === pressedLabel}
      onPress={() => submit(label, onSubmit)}
      {...button}
    />
  ));
  // Stacked above the keyboard, large buttons would leave no room for a field, so only the main one stays there.
  const footerFrom = useTheme().largeText ? actions.length - 1 : 0;

  const footer = (
    <>
      <Banner tone="danger" message={form.formError} />
      {faulty && <FieldError centered message="Check the fields marked in red." />}
      {waitingFor && (
        <Text centered variant="caption">
          {waitingFor}
        </Text>
      )}
      <ButtonRow>{actions.slice(footerFrom)}</ButtonRow>
    </>
  );

  return (
    <Screen title={title} scrollerRef={page} footer={footer}>
      {children}
      <Fields form={form} onUploading={followPhotos} />
      {actions.slice(0, footerFrom)}
    </Screen>
  );
}
