import { ticketEndpoints, ticketReplySchema } from '@wagabout/contract';
import type { Ticket, TicketReply } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { TICKET_READS } from '@/lib/cache/outdated-reads';

export function useReplyEditor({ id }: Ticket): Editor<TicketReply> {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const reply = useWrite(ticketEndpoints.reply, TICKET_READS);
  return useEditor({
    schema: ticketReplySchema,
    defaults: { reply: '' },
    draftName: `ticket-reply:${id}`,
    async save(body) {
      await reply({ params: { id }, body });
      toast(t('support.staff.replied'));
    },
  });
}
