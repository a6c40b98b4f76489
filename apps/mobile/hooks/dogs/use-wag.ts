import { dogEndpoints, nearbyEndpoints, wagEndpoints } from '@wagabout/contract';
import type { Dog, DogProfile } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { useSession } from '@/hooks/app/use-session';
import { useOpenChat } from '@/hooks/chat/use-open-chat';
import { useWrite } from '@/hooks/server/use-write';
import { WAG_READS } from '@/lib/cache/outdated-reads';
import { useChooseWagger } from './use-choose-wagger';

/** Returns a function that wags at a dog. After a mutual wag, it offers to open Chat. */
export function useWag(): (dogId: string, onSent?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { api } = useSession();
  const { haptics } = useServices();
  const { confirm, toast } = useOverlays();
  const chooseWagger = useChooseWagger();
  const openChat = useOpenChat();
  const sendWag = useWrite(wagEndpoints.send, WAG_READS);

  async function offerChat(from: Dog, { name, owner }: DogProfile): Promise<void> {
    const names = { from: from.name, to: name, owner: owner.displayName };
    const confirmed = await confirm({
      title: t('dogs.wag.becameMutual.title'),
      message: t('dogs.wag.becameMutual.message', names),
      confirmLabel: t('dogs.wag.becameMutual.confirm'),
      cancelLabel: t('common.notNow'),
    });
    if (confirmed) await openChat(owner.id);
  }

  return async (id, onSent) => {
    // Read afresh, since a wag can start where neither side is cached, as in Activity.
    const [ownDogs, to] = await Promise.all([
      api.call(dogEndpoints.mine, {}),
      api.call(nearbyEndpoints.profile, { params: { id } }),
    ]);
    const from = await chooseWagger(ownDogs.items, to);
    if (!from) return;

    const { becameMutual } = await sendWag({ params: { id }, body: { fromDogId: from.id } });
    haptics.success();
    onSent?.();
    if (becameMutual) await offerChat(from, to);
    else toast(t('dogs.wag.sent', { from: from.name, to: to.name }));
  };
}
