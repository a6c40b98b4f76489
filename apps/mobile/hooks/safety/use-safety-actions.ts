import { safetyEndpoints, type OwnerCard } from '@wagabout/contract';
import { takeRightWhile } from 'es-toolkit/array/takeRightWhile';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSession } from '@/hooks/app/use-session';
import { useStack } from '@/hooks/app/use-stack';
import { useWrite } from '@/hooks/server/use-write';
import type { Routes } from '@/lib/routes';
import type { MenuAction } from '@/stores/overlay-store';

type Owner = Pick<OwnerCard, 'id' | 'displayName'>;

/** Where the owner was met: on their dog's profile, or in a chat. */
type Source = { dogId: string } | { conversationId: string };

/** A profile and a chat open each other, and neither has anything to show after a block. */
const SCREENS_OF_AN_OWNER: string[] = ['DogProfile', 'Chat'] satisfies (keyof Routes)[];

function flagTargetOf(owner: Owner, source: Source): Routes['FlagEditor'] {
  return 'dogId' in source
    ? { targetType: 'dog', targetId: source.dogId }
    : { targetType: 'user', targetId: owner.id, conversationId: source.conversationId };
}

/** Returns a function that gives a ••• menu’s Report and Block, and Suspend for operator staff. */
export function useSafetyActions(): (owner: Owner, source: Source) => MenuAction[] {
  const { t } = useTranslation();
  const stack = useStack();
  const { role } = useAccount();
  const { queryClient } = useSession();
  const { confirm, toast } = useOverlays();
  const blockOwner = useWrite(safetyEndpoints.block);

  async function block({ id: userId, displayName: name }: Owner): Promise<void> {
    const confirmed = await confirm({
      title: t('safety.block.title', { name }),
      message: t('safety.block.message'),
      confirmLabel: t('safety.block.confirm'),
      destructive: true,
    });
    if (!confirmed) return;

    await blockOwner({ params: { userId } });
    const ownersScreens = takeRightWhile(stack.getState().routes, (route) =>
      SCREENS_OF_AN_OWNER.includes(route.name),
    );
    if (stack.isFocused()) stack.pop(ownersScreens.length);
    void queryClient.invalidateQueries();
    toast(t('safety.block.done', { name }));
  }

  const suspension = (owner: Owner): MenuAction => ({
    label: t('staff.ruling.suspend', { name: owner.displayName }),
    icon: 'person-remove-outline',
    destructive: true,
    run: () => stack.navigate('RulingEditor', { owner }),
  });

  return (owner, source) => [
    {
      label: t('safety.menu.report'),
      icon: 'flag-outline',
      run: () => stack.navigate('FlagEditor', flagTargetOf(owner, source)),
    },
    {
      label: t('safety.menu.block', { name: owner.displayName }),
      icon: 'ban-outline',
      destructive: true,
      run: () => block(owner),
    },
    ...(role === 'staff' ? [suspension(owner)] : []),
  ];
}
