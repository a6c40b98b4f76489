import { TICKET_LIMITS } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '@/components/support/TicketCard';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { useReplyEditor } from '@/hooks/support/use-reply-editor';
import type { ScreenProps } from '@/lib/routes';

export function TicketReplyScreen({ route }: ScreenProps<'TicketReply'>): ReactNode {
  const { t } = useTranslation();
  const { ticket } = route.params;
  const editor = useReplyEditor(ticket);

  return (
    <EditorScreen title={t('support.staff.reply')} submitLabel={t('common.send')} editor={editor}>
      <TicketCard ticket={ticket} showsOwner />
      <Section title={t('support.staff.replyLabel')}>
        <RowCard>
          <ParagraphField
            control={editor.form.control}
            name="reply"
            label={t('support.staff.replyLabel')}
            placeholder={t('support.staff.replyPlaceholder', { name: ticket.ownerName })}
            limit={TICKET_LIMITS.reply}
          />
        </RowCard>
      </Section>
    </EditorScreen>
  );
}
