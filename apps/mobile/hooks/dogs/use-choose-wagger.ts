import type { Dog, DogProfile } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { joinDetails } from '@/lib/format';

type ChooseWagger = (ownDogs: Dog[], to: DogProfile) => Promise<Dog | undefined>;

/** Returns a function that settles which dog wags. When none can, it offers to put that right. */
export function useChooseWagger(): ChooseWagger {
  const { t } = useTranslation();
  const { choose, confirm } = useOverlays();
  const stack = useStack();

  async function offerToAddDog(): Promise<void> {
    const confirmed = await confirm({
      title: t('dogs.wag.noDog.title'),
      message: t('dogs.wag.noDog.message'),
      confirmLabel: t('myDogs.addFirst'),
    });
    if (confirmed) stack.navigate('DogEditor');
  }

  async function offerToShowDog(): Promise<void> {
    const confirmed = await confirm({
      title: t('dogs.wag.hidden.title'),
      message: t('dogs.wag.hidden.message'),
      confirmLabel: t('myDogs.title'),
    });
    if (confirmed) stack.navigate('MyDogs');
  }

  function labelOf({ id, name }: Dog, { wags }: DogProfile): string {
    if (wags.sentTodayBy.includes(id)) return joinDetails(name, t('dogs.wag.waggedToday'));
    return joinDetails(name, wags.receivedBy.includes(id) && t('dogs.wag.back'));
  }

  return async (ownDogs, to) => {
    const visibleDogs = ownDogs.filter((dog) => dog.visible);
    if (ownDogs.length === 0) await offerToAddDog();
    else if (visibleDogs.length === 0) await offerToShowDog();
    if (visibleDogs.length <= 1) return visibleDogs[0];

    const items = visibleDogs.map((dog) => ({ dog, label: labelOf(dog, to) }));
    return (await choose(t('dogs.wag.choose', { name: to.name }), items))?.dog;
  };
}
