import { nearbyEndpoints, type DogProfile } from '@wagabout/contract';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useSafetyActions } from '@/hooks/safety/use-safety-actions';
import { useRead, type Read } from '@/hooks/server/use-read';
import { useRefresh } from '@/hooks/server/use-write';
import { isRefusal } from '@/lib/api/api-error';
import type { Routes } from '@/lib/routes';
import { useMatches } from './use-matches';

interface DogProfileState {
  read: Read<DogProfile>;
  isOwn: boolean;
  isMatch: boolean;
  message(dog: DogProfile): Promise<void>;
  invite(dog: DogProfile): void;
  openMenu(dog: DogProfile): Promise<void>;
}

function useProfileRead({ dogId: id, fromList }: Routes['DogProfile']): Read<DogProfile> {
  const refresh = useRefresh();
  const read = useRead(nearbyEndpoints.profile, { params: { id } }, { keepOffline: true });
  const isGone = isRefusal(read.error);

  const dropFromLists = useEffectEvent(() =>
    refresh([nearbyEndpoints.list, nearbyEndpoints.matches]),
  );
  useEffect(() => {
    if (isGone) dropFromLists();
  }, [isGone]);

  const isListNewer = fromList && fromList.updatedAt > read.updatedAt;
  return isListNewer && !isGone ? { ...read, ...fromList } : read;
}

export function useDogProfile({ dogId, fromList }: Routes['DogProfile']): DogProfileState {
  const read = useProfileRead({ dogId, fromList });
  const account = useAccount();
  const stack = useStack();
  const { showMenu } = useOverlays();
  const openChat = useOpenChat();
  const safetyActions = useSafetyActions();
  const { data: matches = [] } = useMatches();

  return {
    read,
    isOwn: read.data?.ownerId === account.id,
    isMatch: matches.some(({ id }) => id === dogId),
    message: ({ owner }) => openChat(owner.id),
    invite({ id, name, owner, photoKeys: [photoKey] }) {
      const dog = photoKey ? { id, name, photoKey } : null;
      stack.navigate('EventEditor', { invitee: { ...owner, dog } });
    },
    openMenu: ({ name, owner }) => showMenu(name, safetyActions(owner, { dogId })),
  };
}
