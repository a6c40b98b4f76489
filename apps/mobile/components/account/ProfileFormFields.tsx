import type { ProfileFields } from '@wagabout/contract';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { TextField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { HomeCityField } from './HomeCityField';
import { LocationRow } from './LocationRow';

export function ProfileFormFields({ control }: { control: Control<ProfileFields> }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="muted">{t('account.profile.privacy')}</Text>
      <Section title={t('account.profile.displayName')}>
        <RowCard>
          <TextField
            control={control}
            name="displayName"
            label={t('account.profile.displayName')}
            placeholder={t('account.profile.displayNamePlaceholder')}
            autoCapitalize="words"
            autoComplete="given-name"
            autoCorrect={false}
            wide
          />
        </RowCard>
      </Section>
      <Section title={t('account.profile.homeCity')}>
        <RowCard>
          <HomeCityField control={control} />
        </RowCard>
      </Section>
      <RowCard>
        <LocationRow />
      </RowCard>
    </>
  );
}
