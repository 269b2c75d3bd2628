import { hasEnded, isGoingAhead } from "../../../../../domain/events";
import { Group, Row } from "../../../components";
import { openInBrowser } from "../../../utils/browser";
import { calendarFileUrl } from "../api";
import { openInCalendar } from "../openInCalendar";

function WebLink({ url, ...row }) {
  // The site's name is shown, since a student's link can lead anywhere.
  return (
    <Row
      role="link"
      subtitle={new URL(url).hostname}
      endIcon="open-outline"
      onPress={() => openInBrowser(url)}
      {...row}
    />
  );
}

export default function Links({ event, now }) {
  const { sourceUrl, linkUrl } = event;
  const attendable = isGoingAhead(event) && !hasEnded(event, now);
  if (!attendable && !sourceUrl && !linkUrl) return null;
  return (
    <Group>
      {attendable && (
        <Row
          icon="calendar-outline"
          title="Add to calendar"
          endIcon="add"
          onPress={() => openInCalendar(calendarFileUrl(event.id))}
        />
      )}
      {sourceUrl ? <WebLink icon="globe-outline" title="View original source" url={sourceUrl} /> : null}
      {linkUrl ? <WebLink icon="link-outline" title="Link from the organizer" url={linkUrl} /> : null}
    </Group>
  );
}
