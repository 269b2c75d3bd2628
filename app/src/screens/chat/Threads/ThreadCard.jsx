import { memo } from "react";
import { View } from "react-native";
import { thumbnailPath } from "../../../../../domain/photos";
import { formatAge } from "../../../../../domain/time";
import { AccentCard, Avatar, Badge, Picture, Pill, Text } from "../../../components";
import { useTheme } from "../../../theme";
import { navigate } from "../../../utils/navigation";
import { useTimeZone } from "../../campus/store";
import { listingMarkOf, subjectOf } from "../labels";
import { useChat } from "../store";
import useStyles from "./styles";

function previewOf({ lastMessage }, userId, unsent) {
  if (unsent) return `Not sent: ${unsent.body}`;
  if (!lastMessage) return "No messages";
  return lastMessage.senderId === userId ? `You: ${lastMessage.body}` : lastMessage.body;
}

export default memo(function ThreadCard({ thread, userId, now }) {
  const styles = useStyles();
  const lines = useTheme().largeText ? 2 : 1;
  const { id, otherUser, listing, unreadCount } = thread;
  const unsent = useChat(({ outbox, sending }) =>
    outbox.find(({ threadId, clientId }) => threadId === id && !sending.includes(clientId)),
  );
  const age = formatAge(thread.lastMessageAt, now, useTimeZone());
  const preview = previewOf(thread, userId, unsent).replace(/\s+/g, " ");
  const mark = listingMarkOf(thread);
  const spoken = [otherUser.displayName, subjectOf(thread), mark, unreadCount && `${unreadCount} unread`, preview, age];

  const picture = (
    <View>
      <Picture path={listing?.photoKey && thumbnailPath(listing.photoKey)} style={styles.photo} />
      <View style={styles.avatar}>
        <Avatar name={otherUser.id && otherUser.displayName} size={26} />
      </View>
    </View>
  );

  return (
    <AccentCard label={spoken.filter(Boolean).join(", ")} leading={picture} onPress={() => navigate("Thread", { id })}>
      <View style={styles.heading}>
        <Text variant="heading" numberOfLines={lines} style={styles.name}>
          {otherUser.displayName}
        </Text>
        <Text variant="caption" color={unreadCount ? "action" : "secondary"}>
          {age}
        </Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" numberOfLines={lines} style={styles.subject}>
          {subjectOf(thread)}
        </Text>
        {mark && <Pill tone="warning" label={mark} />}
      </View>
      <View style={styles.line}>
        <Text numberOfLines={lines} style={[styles.preview, unreadCount > 0 && styles.unread, unsent && styles.unsent]}>
          {preview}
        </Text>
        <Badge count={unreadCount} />
      </View>
    </AccentCard>
  );
});
