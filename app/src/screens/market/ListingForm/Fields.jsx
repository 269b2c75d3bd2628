import { useController, useWatch } from "react-hook-form";
import { CONDITION_LABELS, isTextbook, LISTING_CATEGORY_LABELS, LISTING_LIMITS } from "../../../../../domain/listings";
import { ChipField, FormField, SectionCard } from "../../../components";
import PhotoField from "../../../components/molecules/PhotoField/PhotoField";

const CODE_KEYBOARD = { autoCapitalize: "characters", autoCorrect: false };

export default function Fields({ form, onUploading }) {
  const { control } = form;
  const photos = useController({ control, name: "photoKeys" });
  const category = useWatch({ control, name: "category" });

  return (
    <>
      <SectionCard>
        <PhotoField
          max={LISTING_LIMITS.photos.max}
          value={photos.field.value}
          onChange={photos.field.onChange}
          onBusyChange={onUploading}
          hint="The first photo is the cover."
          error={photos.fieldState.error?.message}
        />
      </SectionCard>
      <SectionCard>
        <FormField
          form={form}
          name="title"
          label="Title"
          placeholder="What are you selling?"
          limit={LISTING_LIMITS.title.max}
        />
        <ChipField form={form} name="category" label="Category" choices={LISTING_CATEGORY_LABELS} />
        {isTextbook({ category }) && (
          <>
            <FormField
              form={form}
              name="courseCode"
              label="Course code (optional)"
              placeholder="CHEM 101"
              {...CODE_KEYBOARD}
            />
            <FormField
              form={form}
              name="isbn"
              label="ISBN (optional)"
              hint="The 10 or 13 digits by the barcode, so buyers find the right edition."
              {...CODE_KEYBOARD}
            />
          </>
        )}
      </SectionCard>
      <SectionCard>
        <FormField
          form={form}
          name="priceCents"
          label="Price"
          placeholder="$"
          inputMode="decimal"
          hint="Enter 0 to give it away."
        />
        <ChipField form={form} name="condition" label="Condition" choices={CONDITION_LABELS} />
      </SectionCard>
      <SectionCard>
        <FormField
          form={form}
          name="description"
          label="Description (optional)"
          placeholder="Size, age, flaws, what’s included"
          multiline
          limit={LISTING_LIMITS.description.max}
        />
        <FormField
          form={form}
          name="pickupPlace"
          label="Pickup place (optional)"
          hint="Anyone can see this, so name a public spot and not your room."
          limit={LISTING_LIMITS.pickupPlace.max}
        />
      </SectionCard>
    </>
  );
}
