import { TICKET_LIMITS, ticketCategorySchema } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { Segments } from '@/components/ui/Segments';
import { useTicketEditor } from '@/hooks/support/use-ticket-editor';

export function TicketForm({ onSent }: { onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const { form, problem, submit } = useTicketEditor(onSent);
  const { field: category } = useController({ control: form.control, name: 'category' });

  return (
    <>
      <Segments
        options={ticketCategorySchema.options}
        labelOf={(option) => t(`support.category.${option}`)}
        value={category.value}
        onChange={(option) => category.onChange(option)}
      />
      <RowCard>
        <ParagraphField
          control={form.control}
          name="message"
          label={t('support.message')}
          placeholder={t(`support.placeholder.${category.value}`)}
          limit={TICKET_LIMITS.message}
        />
      </RowCard>
      {problem !== null && <Banner icon="alert-circle-outline" tone="danger" message={problem} />}
      <Button label={t('common.send')} onPress={submit} />
    </>
  );
}
