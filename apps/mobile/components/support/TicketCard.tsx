import type { Ticket } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Inset } from '@/components/ui/Inset';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { formatStamp, joinDetails } from '@/lib/format';

const STATUS_TONES = { open: 'notice', answered: 'brand', closed: undefined } as const;

interface Props {
  ticket: Ticket;
  showsOwner?: boolean;
  /** Buttons that act on it. */
  children?: ReactNode;
}

export function TicketCard({ ticket, showsOwner, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Wrap>
        <Text variant="strong" style={styles.category}>
          {t(`support.category.${ticket.category}`)}
        </Text>
        <Pill label={t(`support.status.${ticket.status}`)} tone={STATUS_TONES[ticket.status]} />
      </Wrap>
      <Text selectable>{ticket.message}</Text>
      <Text variant="caption" color="muted">
        {joinDetails(showsOwner && ticket.ownerName, formatStamp(ticket.createdAt))}
      </Text>
      {showsOwner && ticket.isOwnerSuspended && (
        <Banner
          icon="pause-circle-outline"
          message={t('support.staff.fromSuspended', { name: ticket.ownerName })}
        />
      )}
      {ticket.reply !== null && (
        <Inset ground="brandSoft">
          <Text variant="captionStrong" color="brand">
            {t('support.replyFrom')}
          </Text>
          <Text selectable>{ticket.reply}</Text>
        </Inset>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  category: { flexGrow: 1 },
});
