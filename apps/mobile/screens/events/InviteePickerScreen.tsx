import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteeChooser } from '@/components/events/InviteeChooser';
import type { ScreenProps } from '@/lib/routes';

/** Hands its choice back to the Event editor, which invites them when it saves. */
export function InviteePickerScreen({
  route,
  navigation,
}: ScreenProps<'InviteePicker'>): ReactNode {
  const { t } = useTranslation();
  return (
    <InviteeChooser
      eventId={route.params.eventId}
      chosenBefore={route.params.invitees}
      doneLabel={t('common.done')}
      onDone={(invitees) =>
        navigation.popTo('EventEditor', { picked: { invitees } }, { merge: true })
      }
    />
  );
}
