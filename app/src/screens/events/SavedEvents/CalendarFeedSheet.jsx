import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { Banner, Button, ButtonRow, Sheet, Text } from "../../../components";
import { toast } from "../../../utils/toast";
import { openInCalendar } from "../openInCalendar";
import { renewCalendarFeed, revokeCalendarFeed } from "../state/calendarFeed";

const copy = async (url) =>
  toast((await Clipboard.setStringAsync(url)) ? "Link copied" : "The link couldn’t be copied.");

function explain({ createdAt, url }) {
  if (url)
    return "Subscribe here, or copy the link into Google Calendar or Outlook. Anyone who has it can see your saved events.";
  if (createdAt) return "Your feed is on, but its link isn’t on this device. A new link turns the old one off.";
  return "A private link keeps your saved events up to date in Apple Calendar, Google Calendar or Outlook.";
}

export default function CalendarFeedSheet({ feed, ...sheet }) {
  const [{ running, error }, setProgress] = useState({});

  const run = (change) => ({
    loading: running === change,
    onPress() {
      setProgress({ running: change });
      change().then(
        () => setProgress({}),
        (failure) => setProgress({ error: failure.message }),
      );
    },
  });

  return (
    <Sheet title="Calendar feed" {...sheet}>
      <Text color="secondary">{explain(feed)}</Text>
      <Banner tone="danger" message={error} />
      {feed.url ? (
        <ButtonRow>
          <Button variant="secondary" icon="copy-outline" label="Copy link" onPress={() => copy(feed.url)} />
          <Button
            icon="calendar-outline"
            label="Subscribe"
            onPress={() => openInCalendar(feed.url.replace(/^https?/, "webcal"))}
          />
        </ButtonRow>
      ) : (
        <Button
          icon="link-outline"
          label={feed.createdAt ? "Make a new link" : "Make my link"}
          {...run(renewCalendarFeed)}
        />
      )}
      {feed.createdAt ? (
        <Button variant="text" color="danger" label="Turn off this link" {...run(revokeCalendarFeed)} />
      ) : null}
    </Sheet>
  );
}
