import { PLACE_LIMITS, type Amenity, type SuggestedEditFields } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { AmenityChips } from './AmenityPills';

/** The policy and amenities, for any form that has both. */
export function PolicyFields<Values extends SuggestedEditFields>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const { field: amenities } = useController({ control, name: 'amenities' as Path<Values> });

  return (
    <>
      <Section title={t('places.policy')}>
        <RowCard>
          <ParagraphField
            control={control}
            name={'policy' as Path<Values>}
            label={t('places.policy')}
            placeholder={t('places.editor.policyPlaceholder')}
            limit={PLACE_LIMITS.policy}
          />
        </RowCard>
      </Section>
      <Section title={t('places.amenities')}>
        <AmenityChips chosen={amenities.value as Amenity[]} onChange={amenities.onChange} />
      </Section>
    </>
  );
}
