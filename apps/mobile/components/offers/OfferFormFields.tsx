import { OFFER_LIMITS, type OfferFields } from '@wagabout/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { LinkField, ParagraphField, TextField } from '@/components/ui/forms/TextField';
import { WallClockField } from '@/components/ui/forms/WallClockField';
import type { OfferForm } from '@/lib/offers/offer-form';

export function OfferFormFields({
  control,
}: {
  control: Control<OfferForm, unknown, OfferFields>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowCard>
        <TextField
          wide
          control={control}
          name="title"
          label={t('offers.fields.title')}
          placeholder={t('offers.fields.title')}
        />
        <ParagraphField
          control={control}
          name="body"
          label={t('offers.fields.body')}
          placeholder={t('offers.fields.bodyPlaceholder')}
          limit={OFFER_LIMITS.body}
        />
      </RowCard>
      <RowCard>
        <TextField
          control={control}
          name="code"
          label={t('offers.fields.code')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <LinkField
          control={control}
          name="link"
          label={t('offers.fields.link')}
          placeholder={t('common.optional')}
        />
      </RowCard>
      <RowCard>
        <WallClockField control={control} name="startsAt" label={t('offers.fields.startsAt')} />
        <WallClockField control={control} name="endsAt" label={t('offers.fields.endsAt')} />
      </RowCard>
    </>
  );
}
