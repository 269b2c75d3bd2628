import { useState } from "react";
import IconButton from "../../atoms/IconButton/IconButton";
import Group from "../Group/Group";
import Row from "../Row/Row";
import Sheet from "../Sheet/Sheet";

/**
 * The "…" button and its sheet of actions. Other props go to the IconButton.
 * @param {Array<false|{label: string, icon: string, destructive?: boolean, onPress: Function}>} actions
 */
export default function ActionMenu({ title = "Options", actions, ...button }) {
  const [open, setOpen] = useState(false);

  function choose(action) {
    setOpen(false);
    action();
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label="More options"
        onPress={() => setOpen(true)}
        {...button}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <Group>
          {actions.filter(Boolean).map(({ label, onPress, ...row }) => (
            <Row key={label} title={label} endIcon={null} onPress={() => choose(onPress)} {...row} />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
