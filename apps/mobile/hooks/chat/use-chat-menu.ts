import type { OwnerCard } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useSafetyActions } from '@/hooks/safety/use-safety-actions';

/** Returns a function that shows a chat's ••• menu. */
export function useChatMenu(conversationId: string): (owner: OwnerCard) => Promise<void> {
  const { t } = useTranslation();
  const stack = useStack();
  const { showMenu } = useOverlays();
  const safetyActions = useSafetyActions();

  return (owner) =>
    showMenu(owner.displayName, [
      {
        label: t('dogs.profile.invite'),
        icon: 'calendar-outline',
        run: () => stack.navigate('EventEditor', { invitee: owner }),
      },
      ...safetyActions(owner, { conversationId }),
    ]);
}
