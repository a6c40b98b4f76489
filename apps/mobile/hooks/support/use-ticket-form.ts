import { ticketEndpoints, ticketFieldsSchema, type TicketFields } from '@wagabout/contract';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';

export function useTicketForm(onSent: () => void): Editor<TicketFields> {
  const openTicket = useWrite(ticketEndpoints.create, [ticketEndpoints.mine, ticketEndpoints.all]);
  return useEditor({
    schema: ticketFieldsSchema,
    defaults: { category: 'feedback', message: '' },
    draftName: 'ticket',
    save: (body) => openTicket({ body }),
    onSaved: onSent,
  });
}
