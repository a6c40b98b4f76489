import { DOG_LIMITS, dogEnergySchema, dogSexSchema, dogSizeSchema } from '@wagabout/contract';
import type { DogFields } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotosField } from '@/components/photos/PhotosField';
import { RowCard } from '@/components/ui/Card';
import { DropdownField, SegmentsField } from '@/components/ui/forms/ChoiceField';
import { ParagraphField, TextField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BirthDateField } from './BirthDateField';
import { BreedField } from './BreedField';

export function DogFormFields({ control }: { control: Control<DogFields> }): ReactNode {
  const { t } = useTranslation();
  const { field: visible } = useController({ control, name: 'visible' });

  return (
    <>
      <PhotosField control={control} name="photoKeys" limit={DOG_LIMITS.photos} />
      <RowCard>
        <TextField
          control={control}
          name="name"
          label={t('myDogs.fields.name')}
          placeholder={t('myDogs.fields.namePlaceholder')}
          autoCapitalize="words"
        />
        <BreedField control={control} />
        <BirthDateField control={control} />
      </RowCard>
      <RowCard>
        <SegmentsField
          control={control}
          name="sex"
          label={t('myDogs.fields.sex')}
          options={dogSexSchema.options}
          labelOf={(sex) => t(`myDogs.sex.${sex}`)}
        />
        <DropdownField
          control={control}
          name="size"
          label={t('myDogs.fields.size')}
          options={dogSizeSchema.options}
          labelOf={(size) => t(`myDogs.size.${size}`)}
        />
        <DropdownField
          control={control}
          name="energy"
          label={t('myDogs.fields.energy')}
          options={dogEnergySchema.options}
          labelOf={(energy) => t(`myDogs.energy.${energy}`)}
        />
      </RowCard>
      <Section title={t('myDogs.fields.bio')}>
        <RowCard>
          <ParagraphField
            control={control}
            name="bio"
            label={t('myDogs.fields.bio')}
            placeholder={t('myDogs.fields.bioPlaceholder')}
            limit={DOG_LIMITS.bio}
          />
        </RowCard>
      </Section>
      <RowCard>
        <SwitchRow
          title={t('myDogs.fields.visible')}
          detail={visible.value ? t('myDogs.fields.visibleOn') : t('myDogs.fields.visibleOff')}
          value={visible.value === true}
          onChange={visible.onChange}
        />
      </RowCard>
    </>
  );
}
