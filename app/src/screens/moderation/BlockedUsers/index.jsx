import { AccentCard, Avatar, Button, EmptyState, List, Screen, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshBlocks, unblockUser, useModeration } from "../store";
import { useAge } from "../useAge";
import useStyles from "./styles";

function BlockCard({ block: { blockedId, displayName, createdAt } }) {
  const styles = useStyles();
  const unblock = (
    <Button
      variant="text"
      label="Unblock"
      accessibilityLabel={`Unblock ${displayName}`}
      onPress={() => unblockUser({ id: blockedId, displayName })}
      style={styles.unblock}
    />
  );
  return (
    <AccentCard leading={<Avatar name={displayName} />} trailing={unblock}>
      <Text variant="heading">{displayName}</Text>
      <Text variant="caption">{`Blocked · ${useAge(createdAt)}`}</Text>
    </AccentCard>
  );
}

export default function BlockedUsers() {
  const { columns } = useTheme();
  const blocks = useModeration((state) => state.blocks);
  const status = useRefresh(refreshBlocks);

  return (
    <Screen title="Blocked users" scroll={false}>
      <List
        status={status}
        data={blocks}
        columns={columns}
        keyExtractor={(block) => block.blockedId}
        renderItem={({ item }) => <BlockCard block={item} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title="You haven’t blocked anyone"
            message="You can block someone from their listing, their event or a conversation."
          />
        }
      />
    </Screen>
  );
}
