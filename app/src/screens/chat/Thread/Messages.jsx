import { useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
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
import Transcript from "./Transcript";

const NEAR = 400;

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
  const [olderPage, setOlderPage] = useState("idle");
  const [scrolledBack, setScrolledBack] = useState(false);

  const showLatest = () => list.current?.showLatest();
  const ownLatestId = rows.at(-1)?.own && rows.at(-1).id;
  useEffect(() => {
    if (ownLatestId) showLatest();
  }, [ownLatestId]);

  async function showOlder() {
    setOlderPage("loading");
    try {
      await loadOlder(thread.id);
      setOlderPage("idle");
    } catch (error) {
      setOlderPage("failed");
      toastError(error);
    }
  }

  function followScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const fromLatest = Math.abs(contentOffset.y);
    const fromOldest = contentSize.height - layoutMeasurement.height - fromLatest;
    setScrolledBack(fromLatest > NEAR);
    if (hasOlder && olderPage === "idle" && fromOldest < NEAR) showOlder();
  }

  if (rows.length === 0 && !hasOlder) {
    const isNew = thread.lastSeq === 0 && canSend && thread.buyerId === userId;
    return <ScrollArea>{isNew ? <Opening thread={thread} /> : <LoadState status={status} />}</ScrollArea>;
  }

  const { displayName } = thread.otherUser;
  const older = (
    <Button variant="text" label="Show earlier messages" loading={olderPage === "loading"} onPress={showOlder} />
  );
  return (
    <View style={styles.fill}>
      <Transcript
        ref={list}
        aria-label={`Conversation with ${displayName}`}
        rows={rows}
        renderRow={(row) => <Bubble key={row.id} {...row} senderName={displayName} canSend={canSend} />}
        top={hasOlder ? older : null}
        onScroll={followScroll}
        contentContainerStyle={styles.messages}
      />
      {scrolledBack && (
        <IconButton icon="arrow-down" label="Go to the latest message" onPress={showLatest} style={styles.toLatest} />
      )}
    </View>
  );
}
