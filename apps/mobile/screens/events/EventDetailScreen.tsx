import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AboutEvent } from '@/components/events/AboutEvent';
import { Announcements } from '@/components/events/Announcements';
import { DogsComing } from '@/components/events/DogsComing';
import { AnswerButtons, EventActionBar } from '@/components/events/EventActionBar';
import { EventBanner } from '@/components/events/EventBanner';
import { EventFacts } from '@/components/events/EventFacts';
import { AnswerPill, OfficialPill, VisibilityPill } from '@/components/events/EventPills';
import { GuestsSummary } from '@/components/events/GuestsSummary';
import { PointMap } from '@/components/map/PointMap';
import { Photo } from '@/components/photos/Photo';
import { RowCard } from '@/components/ui/Card';
import { MenuButton } from '@/components/ui/MenuButton';
import { StaleBanner, UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { Wrap } from '@/components/ui/Wrap';
import { useAnnouncements, useEvent } from '@/hooks/events/use-event';
import { useEventMenu } from '@/hooks/events/use-event-menu';
import { useEventSharing } from '@/hooks/events/use-event-sharing';
import { useRsvp } from '@/hooks/events/use-rsvp';
import type { Read } from '@/hooks/server/use-read';
import { mayAttend } from '@/lib/events/event-facts';
import type { ScreenProps } from '@/lib/routes';

const COVER_HEIGHT = 220;

function Hero({ event: { coverKey, point } }: { event: Event }): ReactNode {
  if (coverKey) return <Photo photoKey={coverKey} size="full" style={styles.cover} />;
  return <PointMap point={point} pin="event" height={COVER_HEIGHT} />;
}

function EventDetail({ event, read }: { event: Event; read: Read<Event> }): ReactNode {
  const { t } = useTranslation();
  const announcements = useAnnouncements(event.id);
  const rsvp = useRsvp(event);
  const sharing = useEventSharing(event);
  const openMenu = useEventMenu(event);
  const isScheduled = event.status === 'scheduled';

  return (
    <Screen>
      <ScrollBody
        hero={<Hero event={event} />}
        onRefresh={() => Promise.all([read.refresh(), announcements.refresh()])}
      >
        <StaleBanner read={read} />
        <Wrap>
          {event.official && <OfficialPill />}
          <VisibilityPill event={event} />
          <AnswerPill event={event} />
        </Wrap>
        <Text role="heading" variant="title">
          {event.title}
        </Text>
        <EventBanner event={event} />
        <EventFacts event={event} />
        <RowCard>
          <GuestsSummary event={event} />
        </RowCard>
        <Announcements event={event} announcements={announcements} />
        <AboutEvent event={event} />
        {isScheduled && mayAttend(event) && <DogsComing event={event} rsvp={rsvp} />}
        {isScheduled && event.official && event.canManage && (
          <Section title={t('events.rsvp.asGuest')}>
            <AnswerButtons event={event} rsvp={rsvp} />
          </Section>
        )}
      </ScrollBody>
      <TopBar floating>
        {sharing.canShareInvite && (
          <RoundButton
            icon="share-outline"
            label={t('events.actions.share')}
            floating
            onPress={sharing.shareInvite}
          />
        )}
        <MenuButton floating onPress={openMenu} />
      </TopBar>
      <EventActionBar event={event} rsvp={rsvp} />
    </Screen>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const read = useEvent(route.params.eventId);
  if (!read.data) return <UnloadedScreen read={read} />;
  return <EventDetail key={read.data.id} event={read.data} read={read} />;
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
});
