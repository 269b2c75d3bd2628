import { useState } from "react";
import { View } from "react-native";
import { Button, EmptyState, Group, IconButton, Row, Screen, Text } from "../../../components";
import { toastError } from "../../../utils/toast";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshCampus, useCampus } from "../../campus/store";
import { putLinkOrder } from "../api";
import LinkSheet from "./LinkSheet";
import useStyles from "./styles";

const BLANK = { label: "", kind: "emergency", value: "" };

const GROUPS = [
  { kind: "emergency", title: "Emergency contacts", icon: "shield-checkmark-outline" },
  { kind: "link", title: "Quick links", icon: "link-outline" },
];

function MoveButton({ link, direction, past, onSwap }) {
  return (
    <IconButton
      icon={`arrow-${direction}`}
      size={19}
      label={`Move ${link.label} ${direction}`}
      disabled={!past}
      onPress={() => onSwap(link, past)}
    />
  );
}

function EditableGroup({ links, onEdit, onSwap, ...group }) {
  const styles = useStyles();
  if (links.length === 0) return null;
  return (
    <Group {...group}>
      {links.map((link, index) => (
        <View key={link.id} style={styles.entry}>
          <Row
            title={link.label}
            label={`Edit ${link.label}`}
            endIcon={null}
            onPress={() => onEdit(link)}
            style={styles.row}
          >
            <Text variant="caption" numberOfLines={1}>
              {link.value}
            </Text>
          </Row>
          <MoveButton link={link} direction="up" past={links[index - 1]} onSwap={onSwap} />
          <MoveButton link={link} direction="down" past={links[index + 1]} onSwap={onSwap} />
        </View>
      ))}
    </Group>
  );
}

export default function EditLinks() {
  const links = useCampus((state) => state.campus.links);
  const status = useRefresh(refreshCampus);
  const [editing, setEditing] = useState(null);

  function swap(one, other) {
    const traded = { [one.id]: other.id, [other.id]: one.id };
    putLinkOrder(links.map(({ id }) => traded[id] ?? id)).then(status.reload, toastError);
  }

  function finishEditing() {
    setEditing(null);
    status.reload();
  }

  return (
    <Screen
      title="Contacts and links"
      status={status}
      footer={<Button icon="add" label="Add a contact or link" onPress={() => setEditing(BLANK)} />}
    >
      {GROUPS.map(({ kind, ...group }) => (
        <EditableGroup
          key={kind}
          links={links.filter((link) => link.kind === kind)}
          onEdit={setEditing}
          onSwap={swap}
          {...group}
        />
      ))}
      {links.length === 0 ? (
        <EmptyState icon="call-outline" title="No contacts yet" message="Start with campus public safety." />
      ) : (
        <Text centered variant="caption">
          Tap an entry to change or remove it. 911 always shows first.
        </Text>
      )}
      {editing && <LinkSheet link={editing} onClose={finishEditing} />}
    </Screen>
  );
}
