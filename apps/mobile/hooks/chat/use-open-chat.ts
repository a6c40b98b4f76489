import { chatEndpoints } from '@wagabout/contract';
import { useSession } from '@/hooks/app/use-session';
import { useStack } from '@/hooks/app/use-stack';
import { useWrite } from '@/hooks/server/use-write';
import { keyOf } from '@/lib/cache/query-keys';

/** Returns a function that opens Chat with an owner, starting the conversation if there is none. */
export function useOpenChat(): (userId: string) => Promise<void> {
  const stack = useStack();
  const { queryClient } = useSession();
  const open = useWrite(chatEndpoints.open);

  return async (userId) => {
    const conversation = await open({ body: { userId } });
    const { id } = conversation;
    queryClient.setQueryData(keyOf(chatEndpoints.get, { params: { id } }), conversation);
    // Goes back to this chat when it is already open further down the stack.
    stack.navigate('Chat', { conversationId: id }, { pop: true });
  };
}
