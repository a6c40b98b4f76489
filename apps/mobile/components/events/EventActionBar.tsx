import type { Event } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { BottomBar } from '@/components/ui/Screen';
import { useStack } from '@/hooks/app/use-stack';
import type { RsvpControls } from '@/hooks/events/use-rsvp';

interface Props {
  event: Event;
  rsvp: RsvpControls;
}

export function AnswerButtons({ event, rsvp }: Props): ReactNode {
  const { t } = useTranslation();
  const current = event.rsvp?.response;
  const responses = [current === 'waitlisted' ? current : 'going', 'maybe', 'no'] as const;

  return (
    <ButtonRow>
      {responses.map((response) => (
        <Button
          key={response}
          label={t(`events.rsvp.${response}`)}
          variant={response === current ? 'primary' : 'secondary'}
          icon={response === current ? 'checkmark' : undefined}
          selected={response === current}
          onPress={() => rsvp.answer(response)}
        />
      ))}
    </ButtonRow>
  );
}

function HostButtons({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const eventId = event.id;

  if (event.status !== 'scheduled') {
    return (
      <Button
        label={t('events.actions.hostAgain')}
        icon="repeat"
        onPress={() => stack.navigate('EventEditor', { copyOf: event })}
      />
    );
  }
  return (
    <ButtonRow>
      {event.official && event.checkInOpen ? (
        <Button
          label={t('events.actions.checkIn')}
          icon="checkmark-done"
          onPress={() => stack.navigate('EventGuests', { eventId })}
        />
      ) : (
        <Button
          label={t('events.actions.invite')}
          icon="person-add-outline"
          onPress={() => stack.navigate('InviteMore', { eventId })}
        />
      )}
      <Button
        label={t('events.actions.edit')}
        variant="secondary"
        icon="create-outline"
        onPress={() => stack.navigate('EventEditor', { event })}
      />
    </ButtonRow>
  );
}

export function EventActionBar({ event, rsvp }: Props): ReactNode {
  if (!event.canManage && event.status !== 'scheduled') return null;
  return (
    <BottomBar>
      {event.canManage ? (
        <HostButtons event={event} />
      ) : (
        <AnswerButtons event={event} rsvp={rsvp} />
      )}
    </BottomBar>
  );
}
