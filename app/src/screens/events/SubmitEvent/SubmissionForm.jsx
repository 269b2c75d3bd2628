import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useCallback, useState } from "react";
import { Controller } from "react-hook-form";
import { EVENT_CATEGORY_LABELS } from "../../../../../domain/categories";
import { EVENT_LIMITS } from "../../../../../domain/events";
import { submissionSchema } from "../../../../../domain/schemas/events";
import { Banner, Button, ChipField, FormField, Screen, SectionCard, Text } from "../../../components";
import PhotoField from "../../../components/molecules/PhotoField/PhotoField";
import { useSchemaForm } from "../../../utils/forms/useSchemaForm";
import { toast } from "../../../utils/toast";
import { submitEvent } from "../api";
import { useClock } from "../useClock";
import { isAsSubmitted, movedEnd, startingValues, toSubmission } from "./formValues";
import MomentField from "./MomentField";

const EARLIER_TRY_ARRIVED =
  "Your earlier try did arrive, without these changes. Submit again, then withdraw the earlier one.";

/** Binds any control to the form. The child gets `{ value, onChange, error }`. */
function Bound({ form, name, children }) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { value, onChange }, fieldState }) =>
        children({ value, onChange, error: fieldState.error?.message })
      }
    />
  );
}

export default function SubmissionForm({ earlier }) {
  const navigation = useNavigation();
  const clock = useClock();
  const [defaultValues] = useState(() => startingValues(earlier, clock));
  const [waitingFor, setWaitingFor] = useState(null);
  const followPhoto = useCallback((busy, reason) => setWaitingFor(busy ? reason : null), []);

  const form = useSchemaForm({
    schema: submissionSchema,
    defaultValues,
    toInput: toSubmission,
    async onSubmit(submission) {
      if (!isAsSubmitted(await submitEvent(submission), submission)) {
        form.setValue("clientId", randomUUID());
        throw new Error(EARLIER_TRY_ARRIVED);
      }
      toast("Pending review. We’ll email you the decision.");
      navigation.popTo("MySubmissions");
    },
  });
  const { errors, isSubmitted } = form.formState;

  function moveStart(start) {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const end = movedEnd(form.getValues(), start);
    form.setValue("start", start, options);
    form.setValue("end", end, options);
  }

  const footer = (
    <>
      <Banner
        tone="danger"
        message={form.formError ?? (Object.keys(errors).length > 0 && "Check the fields marked in red.")}
      />
      {waitingFor && (
        <Text centered variant="caption">
          {waitingFor}
        </Text>
      )}
      <Button
        icon="paper-plane-outline"
        label="Submit for review"
        loading={form.submitting}
        disabled={Boolean(waitingFor)}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen title="Submit an event" footer={footer}>
      <SectionCard>
        <FormField form={form} name="title" label="Title" placeholder="Trivia night" limit={EVENT_LIMITS.title.max} />
        <FormField
          form={form}
          name="location"
          label="Location (optional)"
          placeholder="Building and room"
          limit={EVENT_LIMITS.location.max}
        />
      </SectionCard>
      <SectionCard>
        <Bound form={form} name="start">
          {(field) => <MomentField name="Start" clock={clock} {...field} onChange={moveStart} />}
        </Bound>
        <Bound form={form} name="end">
          {(field) => <MomentField name="End" clock={clock} {...field} />}
        </Bound>
        <Text variant="caption">Times are campus time.</Text>
      </SectionCard>
      <SectionCard>
        <ChipField form={form} name="category" label="Category" choices={EVENT_CATEGORY_LABELS} />
      </SectionCard>
      <SectionCard>
        <FormField
          form={form}
          name="description"
          label="Description (optional)"
          placeholder="What happens, who it’s for, and what to bring"
          multiline
          limit={EVENT_LIMITS.description.max}
        />
        <FormField
          form={form}
          name="linkUrl"
          label="Link (optional)"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Bound form={form} name="photoKey">
          {({ value, onChange, error }) => (
            <PhotoField
              label="Photo (optional)"
              hint="Without one, your event gets a picture that suits it."
              value={value ? [value] : []}
              onChange={([key = null]) => onChange(key)}
              onBusyChange={followPhoto}
              error={error}
            />
          )}
        </Bound>
      </SectionCard>
      <Text variant="caption" centered>
        A moderator reviews each event. Once it’s published, it shows your display name.
      </Text>
    </Screen>
  );
}
