import { invitationEndpoints, type OwnerCard } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useWrite } from '@/hooks/server/use-write';
import { EVENT_READS } from '@/lib/cache/outdated-reads';

export function useInviteCandidates(eventId: string | undefined, q: string): PagedRead<OwnerCard> {
  return usePagedRead(
    invitationEndpoints.candidates,
    { query: { q, eventId } },
    { keepPrevious: true },
  );
}

/** Returns a function that invites more owners to a saved event, then goes back. */
export function useInviteMore(eventId: string): (invitees: OwnerCard[]) => Promise<void> {
  const { t } = useTranslation();
  const stack = useStack();
  const { toast } = useOverlays();
  const invite = useWrite(invitationEndpoints.invite, EVENT_READS);

  return async (invitees) => {
    if (invitees.length === 0) return toast(t('events.invitees.chooseSome'));
    await invite({ params: { id: eventId }, body: { inviteeIds: invitees.map(({ id }) => id) } });
    toast(t('events.invitees.sent', { count: invitees.length }));
    stack.goBack();
  };
}
