import { formatAge } from "../../../../../domain/time";
import { EmptyState, IconText, LoadState, Screen, SectionCard, Text } from "../../../components";
import { useRefresh } from "../../../utils/useRefresh";
import { useClock } from "../../events/useClock";
import { refreshAnnouncements, useAnnouncements } from "../store";

export default function Announcement({ route }) {
  const { now, timeZone } = useClock();
  const status = useRefresh(refreshAnnouncements);
  const announcement = useAnnouncements(now).find(({ id }) => id === route.params.id);

  return (
    <Screen title="Announcement" status={status}>
      {announcement ? (
        <SectionCard>
          <IconText icon="megaphone-outline">{formatAge(announcement.postedAt, now, timeZone)}</IconText>
          <Text role="heading" aria-level={2} variant="title">
            {announcement.title}
          </Text>
          <Text selectable>{announcement.body}</Text>
        </SectionCard>
      ) : (
        <LoadState status={status}>
          <EmptyState
            icon="megaphone-outline"
            title="This announcement has ended"
            message="Current ones are on Home."
          />
        </LoadState>
      )}
    </Screen>
  );
}
