import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '@/hooks/app/use-session';
import { createOutbox, type Outbox } from '@/stores/outbox';
import { createUnsentStore, type Draft, type UnsentMessage } from '@/stores/unsent-store';

const NO_DRAFT: Draft = { text: '' };

export function useOutbox(): Outbox {
  return useSession().own(createOutbox);
}

export function useDraft(conversationId: string): Draft {
  const store = useSession().own(createUnsentStore);
  return useStore(store, ({ drafts }) => drafts[conversationId] ?? NO_DRAFT);
}

export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  return useStore(
    useSession().own(createUnsentStore),
    useShallow(({ messages }) => messages.filter((one) => one.conversationId === conversationId)),
  );
}
