import { EVENT_CATEGORY_LABELS } from "../../../../domain/categories";
import { Chip, ChipRow } from "../../components";

export default function CategoryChoice({ value, onChange }) {
  return (
    <ChipRow wrap label="Category">
      {Object.entries(EVENT_CATEGORY_LABELS).map(([category, label]) => (
        <Chip key={category} label={label} selected={category === value} onPress={() => onChange(category)} />
      ))}
    </ChipRow>
  );
}
