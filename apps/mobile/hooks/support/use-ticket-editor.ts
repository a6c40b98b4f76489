import { ticketEndpoints, ticketFieldsSchema, type TicketFields } from '@wagabout/contract';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { TICKET_READS } from '@/lib/cache/outdated-reads';

export function useTicketEditor(onSent: () => void): Editor<TicketFields> {
  const openTicket = useWrite(ticketEndpoints.create, TICKET_READS);
  return useEditor({
    schema: ticketFieldsSchema,
    defaults: { category: 'feedback', message: '' },
    draftName: 'ticket',
    save: (body, { claimKey }) => openTicket({ body }, claimKey),
    onSaved: onSent,
  });
}
