import { ticketStatusSchema } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '@/components/support/TicketCard';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button, ButtonRow } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { TopBar } from '@/components/ui/TopBar';
import { useStaffTickets } from '@/hooks/support/use-staff-tickets';
import type { ScreenProps } from '@/lib/routes';

export function StaffTicketsScreen({ navigation }: ScreenProps<'StaffTickets'>): ReactNode {
  const { t } = useTranslation();
  const { tickets, status, setStatus, close } = useStaffTickets();

  return (
    <Screen>
      <TopBar title={t('support.staff.title')} />
      <Pinned>
        <Segments
          options={ticketStatusSchema.options}
          labelOf={(option) => t(`support.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      </Pinned>
      <PagedList
        read={tickets}
        hasOwnCard={() => true}
        renderItem={(ticket) => (
          <TicketCard key={ticket.id} ticket={ticket} showsOwner>
            {ticket.status !== 'closed' && (
              <ButtonRow>
                <Button
                  label={t('support.staff.close.action')}
                  variant="secondary"
                  onPress={() => close(ticket)}
                />
                {ticket.status === 'open' && (
                  <Button
                    label={t('support.staff.reply')}
                    onPress={() => navigation.navigate('TicketReply', { ticket })}
                  />
                )}
              </ButtonRow>
            )}
          </TicketCard>
        )}
        empty={<BlankSlate art="help-buoy-outline" title={t(`support.staff.empty.${status}`)} />}
      />
    </Screen>
  );
}
