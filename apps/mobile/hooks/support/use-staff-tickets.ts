import { ticketEndpoints } from '@wagabout/contract';
import type { Ticket, TicketStatus } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useWrite } from '@/hooks/server/use-write';
import { TICKET_READS } from '@/lib/cache/outdated-reads';

interface StaffTickets {
  tickets: PagedRead<Ticket>;
  status: TicketStatus;
  setStatus(status: TicketStatus): void;
  close(ticket: Ticket): Promise<void>;
}

export function useStaffTickets(): StaffTickets {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const [status, setStatus] = useState<TicketStatus>('open');
  const tickets = usePagedRead(ticketEndpoints.all, { query: { status } });
  const closeTicket = useWrite(ticketEndpoints.close, TICKET_READS);

  async function close({ id, reply }: Ticket): Promise<void> {
    const mayClose =
      reply !== null ||
      (await confirm({
        title: t('support.staff.close.title'),
        message: t('support.staff.close.message'),
        confirmLabel: t('support.staff.close.confirm'),
        destructive: true,
      }));
    if (mayClose) await closeTicket({ params: { id } });
  }

  return { tickets, status, setStatus, close };
}
