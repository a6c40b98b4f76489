import { union } from 'es-toolkit/array/union';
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

/** The ids of the conversations that hold a draft or an unsent message. */
export function useUnfinishedIds(): string[] {
  return useStore(
    useSession().own(createUnsentStore),
    useShallow(({ drafts, messages }) =>
      union(
        Object.keys(drafts),
        messages.map((one) => one.conversationId),
      ),
    ),
  );
}
