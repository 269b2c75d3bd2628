import { useState } from "react";
import { toMillis } from "../../../../../domain/time";
import { AccentCard, Button, EmptyState, List, Pill, Screen, Text } from "../../../components";
import { useNow } from "../../../utils/useNow";
import { usePagedList } from "../../../utils/usePagedList";
import { useTimeZone } from "../../campus/store";
import { fetchAllAnnouncements } from "../api";
import AnnouncementSheet from "./AnnouncementSheet";
import { formatRun } from "./expiry";

const BLANK = { title: "", body: "", expiresAt: null };

function AnnouncementCard({ announcement: { title, body, expiresAt }, onPress }) {
  const now = useNow();
  const timeZone = useTimeZone();
  const expired = expiresAt && toMillis(expiresAt) <= now;
  const run = expired ? "Expired" : formatRun(expiresAt, timeZone);
  return (
    <AccentCard label={`Edit ${title}. ${run}`} onPress={onPress}>
      <Text variant="heading">{title}</Text>
      <Text color="secondary" numberOfLines={2}>
        {body}
      </Text>
      <Pill tone={expired ? "neutral" : "success"} icon="time-outline" label={run} />
    </AccentCard>
  );
}

export default function EditAnnouncements() {
  const announcements = usePagedList(fetchAllAnnouncements);
  const [editing, setEditing] = useState(null);

  function finishEditing() {
    setEditing(null);
    announcements.reload();
  }

  return (
    <Screen
      title="Announcements"
      scroll={false}
      footer={<Button icon="add" label="Write an announcement" onPress={() => setEditing(BLANK)} />}
    >
      <List
        status={announcements}
        renderItem={({ item }) => <AnnouncementCard announcement={item} onPress={() => setEditing(item)} />}
        empty={
          <EmptyState
            icon="megaphone-outline"
            title="No announcements"
            message="What you write here shows on everyone’s Home."
          />
        }
      />
      {editing && <AnnouncementSheet announcement={editing} onClose={finishEditing} />}
    </Screen>
  );
}
