import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

/** Says that the event is over or off, or that the owner is invited or on the waitlist. */
export function EventBanner({ event: { status, rsvp } }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  if (status === 'cancelled') {
    return (
      <Banner icon="close-circle-outline" tone="danger" message={t('events.detail.cancelled')} />
    );
  }
  if (status === 'ended') return <Banner icon="time-outline" message={t('events.detail.ended')} />;
  if (rsvp?.response === 'pending') {
    return <Banner icon="mail-outline" tone="brand" message={t('events.detail.invited')} />;
  }

  const place = rsvp?.waitlistPlace;
  if (!place) return null;
  const message =
    place === 1 ? t('events.detail.waitlistNext') : t('events.detail.waitlistPlace', { place });
  return <Banner icon="hourglass-outline" message={message} />;
}
