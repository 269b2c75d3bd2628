import { formatAge } from "../../../../../domain/time";
import { Group, Row, Text } from "../../../components";
import { navigate } from "../../../utils/navigation";
import { useAnnouncements } from "../store";
import Section from "./Section";

export default function Announcements({ clock: { now, timeZone } }) {
  const announcements = useAnnouncements(now);
  if (announcements.length === 0) return null;
  return (
    <Section title="Announcements">
      <Group>
        {announcements.map(({ id, title, body, postedAt }) => (
          <Row key={id} icon="megaphone-outline" title={title} onPress={() => navigate("Announcement", { id })}>
            <Text variant="caption" numberOfLines={2}>{`${formatAge(postedAt, now, timeZone)} · ${body}`}</Text>
          </Row>
        ))}
      </Group>
    </Section>
  );
}
