import { useState } from "react";
import { formatCountdown, formatWhen } from "../../../../../domain/eventLabels";
import { isTimed, nextSavedEvent } from "../../../../../domain/events";
import { EmptyState, Group, Row } from "../../../components";
import { useUser } from "../../../session";
import { navigate, openTab } from "../../../utils/navigation";
import EventCard from "../../events/EventCard";
import CardGrid from "../../events/EventCard/CardGrid";
import { openSubmission, useSavedEvents } from "../../events/store";
import FeatureCard from "./FeatureCard";
import Section from "./Section";

const AT_FIRST = 4;

const openEvents = () => openTab("Events");

function Cards({ events, featured, when }) {
  const others = events.filter((event) => event !== featured);
  return (
    <>
      {others.length < events.length && <FeatureCard event={featured} when={when(featured)} />}
      {others.length > 0 && (
        <CardGrid>
          {others.map((event) => (
            <EventCard key={event.id} event={event} when={when(event)} />
          ))}
        </CardGrid>
      )}
    </>
  );
}

export function Today({ events, featured, clock: { today, timeZone } }) {
  const [all, setAll] = useState(false);
  const few = events.slice(0, featured ? AT_FIRST + 1 : AT_FIRST);
  const toggle = { label: all ? "Show fewer" : `See all ${events.length}`, onPress: () => setAll(!all) };
  return (
    <Section title="Today" action={few.length < events.length && toggle}>
      <Cards
        events={all ? events : few}
        featured={featured}
        when={(event) => formatWhen(event, today, timeZone, today)}
      />
      {events.length === 0 && (
        <Group>
          <Row
            icon="moon-outline"
            title="Nothing more starts today"
            subtitle="See what the rest of the week holds"
            onPress={openEvents}
          />
        </Group>
      )}
    </Section>
  );
}

export function ComingUp({ events, featured, clock: { today, timeZone } }) {
  if (events.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing else is coming up yet"
        message="Know of something? Put it on the calendar."
        action={{ label: "Submit an event", onPress: openSubmission }}
      />
    );
  }
  return (
    <Section title="Coming up" action={{ label: "All events", onPress: openEvents }}>
      <Cards events={events} featured={featured} when={(event) => formatWhen(event, today, timeZone)} />
    </Section>
  );
}

export function NextSaved({ clock: { now, today, timeZone } }) {
  const user = useUser();
  const next = nextSavedEvent(useSavedEvents(), now);
  if (!user) return null;

  return (
    <Section
      title="Your next saved event"
      action={next && { label: "All saved", onPress: () => navigate("SavedEvents") }}
    >
      {next ? (
        <EventCard
          event={next}
          when={(isTimed(next) && formatCountdown(next, now, timeZone)) || formatWhen(next, today, timeZone)}
        />
      ) : (
        <Group>
          <Row
            icon="bookmark-outline"
            title="Nothing saved ahead"
            subtitle="Tap the bookmark on any event"
            onPress={openEvents}
          />
        </Group>
      )}
    </Section>
  );
}
