import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteeChooser } from '@/components/events/InviteeChooser';
import { useInviteMore } from '@/hooks/events/use-invitations';
import type { ScreenProps } from '@/lib/routes';

export function InviteMoreScreen({ route }: ScreenProps<'InviteMore'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const send = useInviteMore(eventId);

  return <InviteeChooser eventId={eventId} doneLabel={t('events.invitees.send')} onDone={send} />;
}
