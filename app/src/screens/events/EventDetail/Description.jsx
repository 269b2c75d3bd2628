import { useState } from "react";
import { Button, SectionCard, Text } from "../../../components";

const LONG_TEXT = 700;
const FOLDED_LINES = 8;

export default function Description({ text }) {
  const [open, setOpen] = useState(false);
  const folded = text.length > LONG_TEXT && !open;
  return (
    <SectionCard title="About">
      <Text selectable={!folded} numberOfLines={folded ? FOLDED_LINES : undefined}>
        {text}
      </Text>
      {folded && <Button variant="text" label="Read more" onPress={() => setOpen(true)} />}
    </SectionCard>
  );
}
