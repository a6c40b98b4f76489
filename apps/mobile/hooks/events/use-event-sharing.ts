import { eventEndpoints, eventGuestEndpoints, invitationEndpoints } from '@wagabout/contract';
import type { Event } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { useWrite } from '@/hooks/server/use-write';
import { formatEventDay, formatEventHours } from '@/lib/events/event-time';
import { joinDetails } from '@/lib/format';

interface EventSharing {
  /** A private event's link is its host's alone to give out. */
  canShareInvite: boolean;
  shareInvite(): Promise<void>;
  shareRoster(): Promise<void>;
}

export function useEventSharing(event: Event): EventSharing {
  const { t } = useTranslation();
  const { api } = useSession();
  const { sharing } = useServices();
  const makeLink = useWrite(invitationEndpoints.makeLink, [eventEndpoints.get]);
  const request = { params: { id: event.id } };
  const day = formatEventDay(event, 'MMM-d');

  return {
    canShareInvite: event.status === 'scheduled' && (event.canManage || event.shareUrl !== null),

    async shareInvite() {
      const url = event.shareUrl ?? (await makeLink(request)).url;
      const when = joinDetails(formatEventDay(event), formatEventHours(event));
      await sharing.shareText(t('events.actions.shareText', { title: event.title, when, url }));
    },
    async shareRoster() {
      const bytes = await api.download(eventGuestEndpoints.roster, request);
      await sharing.shareFile({ name: `guests-${day}.csv`, mimeType: 'text/csv', bytes });
    },
  };
}
