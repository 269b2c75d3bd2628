import { useMemo, useState } from "react";
import { EmptyState, List, Screen, SegmentedTabs } from "../../../components";
import { useUser } from "../../../session";
import { openTab } from "../../../utils/navigation";
import { useNow } from "../../../utils/useNow";
import { useRefresh } from "../../../utils/useRefresh";
import { refreshThreads, useChat } from "../store";
import ThreadCard from "./ThreadCard";

const SIDES = [
  { value: "all", label: "All" },
  { value: "buyerId", label: "Buying" },
  { value: "sellerId", label: "Selling" },
];

const WHEN_EMPTY = {
  all: "Ask a seller about a listing, or post one of your own. Your conversations will be here.",
  buyerId: "When you message a seller, the conversation will be here.",
  sellerId: "When someone asks about one of your listings, the conversation will be here.",
};

const latestFirst = (a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt);

/** A thread that was only opened, with nothing written, is no conversation yet. */
function useConversations() {
  const threads = useChat((chat) => chat.threads);
  const outbox = useChat((chat) => chat.outbox);
  return useMemo(() => {
    const hasBegun = ({ id, lastSeq }) => lastSeq > 0 || outbox.some(({ threadId }) => threadId === id);
    return Object.values(threads).filter(hasBegun).sort(latestFirst);
  }, [threads, outbox]);
}

export default function Threads() {
  const userId = useUser()?.id;
  const now = useNow();
  const status = useRefresh(refreshThreads);
  const conversations = useConversations();
  const [side, setSide] = useState("all");

  const sides = <SegmentedTabs label="Conversations" options={SIDES} value={side} onChange={setSide} />;
  const browse = { label: "Open the marketplace", icon: "pricetags-outline", onPress: () => openTab("Marketplace") };

  return (
    <Screen title="Messages" scroll={false} toolbar={conversations.length > 0 && sides}>
      <List
        status={status}
        data={conversations.filter((thread) => side === "all" || thread[side] === userId)}
        renderItem={({ item }) => <ThreadCard thread={item} userId={userId} now={now} />}
        empty={
          <EmptyState icon="chatbubbles-outline" title="No messages yet" message={WHEN_EMPTY[side]} action={browse} />
        }
      />
    </Screen>
  );
}
