import { IconButton } from "../../../components";
import { setSaved, useIsSaved } from "../store";

export default function SaveButton({ event, style }) {
  const saved = useIsSaved(event.id);
  return (
    <IconButton
      icon={saved ? "bookmark" : "bookmark-outline"}
      label={`${saved ? "Unsave" : "Save"} ${event.title}`}
      onPress={() => setSaved(event, !saved)}
      style={style}
    />
  );
}
