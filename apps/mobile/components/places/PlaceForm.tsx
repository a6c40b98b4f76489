import { placeCategorySchema, type Place, type Point } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressField } from '@/components/map/AddressField';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { DropdownField } from '@/components/ui/forms/ChoiceField';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { TextField } from '@/components/ui/forms/TextField';
import { useStack } from '@/hooks/app/use-stack';
import { usePlaceEditor } from '@/hooks/places/use-place-editor';
import { PolicyFields } from './PolicyFields';

export function PlaceForm({ place, near }: { place?: Place; near?: Point }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  const { duplicate, ...editor } = usePlaceEditor(place);
  const { control } = editor.form;
  const category = useWatch({ control, name: 'category' });

  return (
    <EditorScreen title={place ? t('places.editor.edit') : t('places.editor.add')} editor={editor}>
      <AddressField control={control} pin={category ?? 'other'} near={near} />
      <RowCard>
        <TextField
          control={control}
          name="name"
          label={t('places.editor.name')}
          placeholder={t('places.editor.namePlaceholder')}
          autoCapitalize="words"
        />
        <DropdownField
          control={control}
          name="category"
          label={t('places.editor.category')}
          options={placeCategorySchema.options}
          labelOf={(option) => t(`places.category.${option}`)}
        />
      </RowCard>
      {duplicate && (
        <Banner
          icon="copy-outline"
          message={duplicate.message}
          action={{
            label: t('places.duplicate.view'),
            onPress: () => stack.push('PlaceDetail', { placeId: duplicate.placeId }),
          }}
        />
      )}
      <PolicyFields control={control} />
    </EditorScreen>
  );
}
