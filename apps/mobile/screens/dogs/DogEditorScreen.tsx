import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogFormFields } from '@/components/dogs/DogFormFields';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { DangerRow } from '@/components/ui/Row';
import { useDogEditor } from '@/hooks/dogs/use-dog-editor';
import type { ScreenProps } from '@/lib/routes';

export function DogEditorScreen({ route }: ScreenProps<'DogEditor'>): ReactNode {
  const { t } = useTranslation();
  const dog = route.params?.dog;
  const editor = useDogEditor(dog);

  return (
    <EditorScreen title={dog ? t('myDogs.edit') : t('myDogs.add')} editor={editor}>
      <DogFormFields control={editor.form.control} />
      {dog && (
        <RowCard>
          <DangerRow label={t('myDogs.remove.action')} onPress={() => editor.remove(dog)} />
        </RowCard>
      )}
    </EditorScreen>
  );
}
