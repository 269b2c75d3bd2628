import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";
import { CLOSED_NOTICES } from "../../../../../domain/chat";
import { Banner, LoadState, Screen } from "../../../components";
import { useUser } from "../../../session";
import { onForeground } from "../../../utils/appState";
import { useRefresh } from "../../../utils/useRefresh";
import { catchUp, historyOf, markRead, refreshThread, useChat } from "../store";
import Composer from "./Composer";
import ListingCard from "./ListingCard";
import Messages from "./Messages";
import ThreadMenu from "./ThreadMenu";

const SUSPENDED = "Your account is suspended, so you can’t send messages.";

/** What has arrived counts as read only while this screen is in front. */
function useReadMark(threadId) {
  const unreadSeq = useChat((chat) => chat.threads[threadId]?.unreadCount > 0 && historyOf(chat, threadId).syncedSeq);
  useFocusEffect(
    useCallback(() => {
      if (!unreadSeq) return undefined;
      const mark = () => markRead(threadId, unreadSeq);
      if (AppState.currentState !== "background") mark();
      return onForeground(mark);
    }, [threadId, unreadSeq]),
  );
}

export default function Thread({ route }) {
  const { id } = route.params;
  const user = useUser();
  const thread = useChat((chat) => chat.threads[id]);
  const subscriptions = useChat((chat) => chat.subscriptions);
  const status = useRefresh(() => Promise.all([refreshThread(id), catchUp(id)]), { key: [id, subscriptions] });
  useReadMark(id);

  if (thread?.id !== id) {
    return (
      <Screen title="Messages">
        <LoadState status={status} gone="This conversation is not available" />
      </Screen>
    );
  }

  const notice = user.banned ? SUSPENDED : CLOSED_NOTICES[thread.closedReason];
  return (
    <Screen
      title={thread.otherUser.displayName}
      right={thread.otherUser.id && <ThreadMenu thread={thread} />}
      toolbar={<ListingCard thread={thread} />}
      footer={
        notice ? <Banner tone="neutral" icon="lock-closed-outline" message={notice} /> : <Composer threadId={id} />
      }
      scroll={false}
    >
      <Messages key={id} thread={thread} userId={user.id} canSend={!notice} status={status} />
    </Screen>
  );
}
