import type { Event, GuestResponse } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { isHosting, spotsLeft } from '@/lib/events/event-facts';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/palette';

const FEW_SPOTS = 3;

const ANSWER_LOOKS: Record<GuestResponse, { tone?: Tone; icon?: IconName }> = {
  going: { tone: 'brand', icon: 'checkmark' },
  maybe: { tone: 'brand' },
  waitlisted: { tone: 'notice', icon: 'hourglass-outline' },
  pending: { tone: 'notice', icon: 'mail-outline' },
  no: {},
};

interface Props {
  event: Event;
}

export function OfficialPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t('events.official')} tone="official" icon="ribbon" />;
}

export function VisibilityPill({ event: { visibility } }: Props): ReactNode {
  const { t } = useTranslation();
  const icon = visibility === 'private' ? 'lock-closed' : 'earth';
  return <Pill label={t(`events.visibility.${visibility}`)} icon={icon} />;
}

export function AnswerPill({ event }: Props): ReactNode {
  const { t } = useTranslation();
  if (event.status !== 'scheduled' || !event.rsvp) return null;
  if (isHosting(event)) return <Pill label={t('events.hosting')} tone="brand" icon="star" />;
  const { response } = event.rsvp;
  return <Pill label={t(`events.ownAnswer.${response}`)} {...ANSWER_LOOKS[response]} />;
}

function SeatsPill({ event }: Props): ReactNode {
  const { t } = useTranslation();
  const count = spotsLeft(event);
  if (event.status === 'cancelled')
    return <Pill label={t('events.status.cancelled')} tone="danger" />;
  if (event.status === 'ended') return <Pill label={t('events.status.ended')} />;
  if (count === 0) return <Pill label={t('events.full')} tone="notice" />;
  if (count <= FEW_SPOTS) return <Pill label={t('events.counts.spotsLeft', { count })} />;
  return <Pill label={t('events.counts.going', { count: event.goingCount })} />;
}

/** What an owner wants to know at a glance: its kind, their own answer, and the room left. */
export function GlancePills({ event }: Props): ReactNode {
  return (
    <>
      {event.official && <OfficialPill />}
      {event.visibility === 'private' && <VisibilityPill event={event} />}
      <AnswerPill event={event} />
      <SeatsPill event={event} />
    </>
  );
}

/** The guest counts that an organizer's list shows in place of `GlancePills`. */
export function CountPills({ event }: Props): ReactNode {
  const { t } = useTranslation();
  const checkedIn = event.hostCounts?.checkedIn ?? 0;
  return (
    <>
      {event.status === 'cancelled' && <SeatsPill event={event} />}
      <Pill label={t('events.counts.going', { count: event.goingCount })} tone="brand" />
      <Pill label={t('events.counts.maybe', { count: event.maybeCount })} />
      {event.waitlistCount > 0 && (
        <Pill label={t('events.counts.waitlisted', { count: event.waitlistCount })} tone="notice" />
      )}
      {(event.checkInOpen || checkedIn > 0) && (
        <Pill label={t('events.counts.checkedIn', { count: checkedIn })} tone="official" />
      )}
    </>
  );
}
