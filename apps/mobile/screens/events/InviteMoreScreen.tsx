import { invitationEndpoints, type OwnerCard } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteeChooser } from '@/components/events/InviteeChooser';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';
import type { ScreenProps } from '@/lib/routes';

export function InviteMoreScreen({ route, navigation }: ScreenProps<'InviteMore'>): ReactNode {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const invite = useWrite(invitationEndpoints.invite, EVENT_READS);
  const { eventId } = route.params;

  async function send(invitees: OwnerCard[]): Promise<void> {
    if (invitees.length === 0) return toast(t('events.invitees.chooseSome'));
    await invite({ params: { id: eventId }, body: { inviteeIds: invitees.map(({ id }) => id) } });
    toast(t('events.invitees.sent', { count: invitees.length }));
    navigation.goBack();
  }

  return <InviteeChooser eventId={eventId} doneLabel={t('events.invitees.send')} onDone={send} />;
}
