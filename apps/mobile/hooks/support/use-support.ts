import { ticketEndpoints, type Ticket } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useFrame } from '@/hooks/server/use-frame';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

interface Support {
  tickets: PagedRead<Ticket>;
  /** Changes with each message sent, which starts a blank form. */
  formKey: number;
  onSent(): void;
}

export function useSupport(): Support {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const tickets = usePagedRead(ticketEndpoints.mine, { query: {} });
  const [formKey, setFormKey] = useState(0);

  useFrame('notification.new', ({ kind }) => {
    if (kind === 'support_reply') void tickets.refresh();
  });

  function onSent(): void {
    toast(t('support.sent'));
    setFormKey(formKey + 1);
  }

  return { tickets, formKey, onSent };
}
