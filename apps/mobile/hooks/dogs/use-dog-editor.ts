import { accountEndpoints, dogEndpoints, dogFieldsSchema } from '@wagabout/contract';
import type { Dog, DogFields } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account/use-account';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { DOG_READS } from '@/lib/cache/outdated-reads';

const NEW_DOG = { name: '', breed: '', birthDate: null, bio: '', photoKeys: [], visible: true };

interface DogEditor extends Editor<DogFields> {
  remove(dog: Dog): Promise<void>;
}

export function useDogEditor(dog: Dog | undefined, onSaved?: () => void): DogEditor {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const isOnboarding = useAccount().onboardingStep !== 'done';
  const createDog = useWrite(dogEndpoints.create, [...DOG_READS, accountEndpoints.get]);
  const updateDog = useWrite(dogEndpoints.update, DOG_READS);
  const removeDog = useWrite(dogEndpoints.remove, DOG_READS);

  const editor = useEditor({
    schema: dogFieldsSchema,
    defaults: dog ?? NEW_DOG,
    draftName: `dog:${dog?.id ?? (isOnboarding ? 'first' : 'new')}`,
    save: (body, { changes, claimKey }) =>
      dog ? updateDog({ params: { id: dog.id }, body: changes }) : createDog({ body }, claimKey),
    onSaved,
  });

  async function remove({ id, name }: Dog): Promise<void> {
    const confirmed = await confirm({
      title: t('myDogs.remove.title', { name }),
      message: t('myDogs.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await removeDog({ params: { id } });
    editor.leave();
  }

  return { ...editor, remove };
}
