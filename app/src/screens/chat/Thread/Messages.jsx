import { useEffect, useMemo, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { campusDate } from "../../../../../domain/time";
import { Button, IconButton, LoadState, ScrollArea } from "../../../components";
import { toastError } from "../../../utils/toast";
import { useNow } from "../../../utils/useNow";
import { useTimeZone } from "../../campus/store";
import { historyOf, loadOlder, useChat } from "../store";
import Bubble from "./Bubble";
import Opening from "./Opening";
import { toRows } from "./rows";
import useStyles from "./styles";

const FAR_FROM_LATEST = 400;

function useRows(threadId, userId) {
  const timeZone = useTimeZone();
  const today = campusDate(useNow(), timeZone);
  const messages = useChat((chat) => historyOf(chat, threadId).messages);
  const unconfirmed = useChat(useShallow((chat) => chat.outbox.filter((message) => message.threadId === threadId)));
  const sending = useChat((chat) => chat.sending);
  return useMemo(
    () => toRows({ messages, unconfirmed, sending, userId, today, timeZone }),
    [messages, unconfirmed, sending, userId, today, timeZone],
  );
}

export default function Messages({ thread, userId, canSend, status }) {
  const styles = useStyles();
  const list = useRef(null);
  const rows = useRows(thread.id, userId);
  const hasOlder = useChat((chat) => historyOf(chat, thread.id).hasOlder);
  const [loadingOlder, setLoadingOlder] = useState(false);
  const [scrolledBack, setScrolledBack] = useState(false);

  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const ownLatestId = rows[0]?.own && rows[0].id;
  useEffect(() => {
    if (ownLatestId) showLatest();
  }, [ownLatestId]);

  async function showOlder() {
    if (!hasOlder || loadingOlder) return;
    setLoadingOlder(true);
    await loadOlder(thread.id).catch(toastError);
    setLoadingOlder(false);
  }

  if (rows.length === 0 && !hasOlder) {
    const isNew = thread.lastSeq === 0 && canSend && thread.buyerId === userId;
    return <ScrollArea>{isNew ? <Opening thread={thread} /> : <LoadState status={status} />}</ScrollArea>;
  }

  const older = <Button variant="text" label="Show earlier messages" loading={loadingOlder} onPress={showOlder} />;
  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={`Conversation with ${thread.otherUser.displayName}`}
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <Bubble {...item} senderName={thread.otherUser.displayName} canSend={canSend} />}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > FAR_FROM_LATEST)}
        onEndReached={showOlder}
        ListFooterComponent={hasOlder ? older : null}
        contentContainerStyle={styles.messages}
      />
      {scrolledBack && (
        <IconButton icon="arrow-down" label="Go to the latest message" onPress={showLatest} style={styles.toLatest} />
      )}
    </View>
  );
}
