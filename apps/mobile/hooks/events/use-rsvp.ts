import { eventGuestEndpoints, type Event, type Rsvp } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { useWrite } from '@/hooks/server/use-write';
import { isRefusal } from '@/lib/api/api-error';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import { mayAttend } from '@/lib/events/event-facts';
import { useKeepEvent } from './use-event';

export interface RsvpControls {
  answer(response: Rsvp['response']): Promise<void>;
  bring(dogIds: string[]): Promise<void>;
  isChoosingDogs: boolean;
  setIsChoosingDogs(isChoosing: boolean): void;
}

export function useRsvp(event: Event): RsvpControls {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const { haptics } = useServices();
  const keepEvent = useKeepEvent();
  const sendRsvp = useWrite(eventGuestEndpoints.rsvp, EVENT_READS);
  const [isChoosingDogs, setIsChoosingDogs] = useState(false);
  const current = event.rsvp?.response;

  async function send(body: Rsvp): Promise<void> {
    const answered = await sendRsvp({ params: { id: event.id }, body });
    keepEvent(answered);
    const hasJoined = !mayAttend(event) && mayAttend(answered);
    if (hasJoined) haptics.success();
    setIsChoosingDogs(hasJoined && (answered.rsvp?.dogIds.length ?? 0) > 1);
  }

  async function offerWaitlist(error: unknown): Promise<void> {
    if (!isRefusal(error) || error.code !== 'event_full') throw error;
    const wantsToWait = await confirm({
      title: error.message,
      message: t('events.rsvp.waitlistOffer'),
      confirmLabel: t('events.rsvp.joinWaitlist'),
      cancelLabel: t('common.notNow'),
    });
    if (wantsToWait) await send({ response: 'waitlisted' });
  }

  /** A turn in line, or a seat that someone is waiting for, cannot be taken back. */
  async function mayGiveUpPlace(): Promise<boolean> {
    const isContested =
      current === 'waitlisted' || (current === 'going' && event.waitlistCount > 0);
    if (!isContested) return true;
    return confirm({
      title: t(`events.rsvp.giveUp.${current}`),
      message: t('events.rsvp.giveUp.message'),
      confirmLabel: t('events.rsvp.giveUp.confirm'),
      cancelLabel: t('events.rsvp.giveUp.cancel'),
      destructive: true,
    });
  }

  async function answer(response: Rsvp['response']): Promise<void> {
    if (response === current || !(await mayGiveUpPlace())) return;
    await send({ response }).catch(offerWaitlist);
  }

  async function bring(dogIds: string[]): Promise<void> {
    if (current && current !== 'pending') await send({ response: current, dogIds });
  }

  return { answer, bring, isChoosingDogs, setIsChoosingDogs };
}
