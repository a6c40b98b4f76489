import { PARTNER_LIMITS, type Partner } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotosField';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { LinkField, ParagraphField, TextField } from '@/components/ui/forms/TextField';
import { UnloadedScreen } from '@/components/ui/ReadStates';
import { Section } from '@/components/ui/Section';
import { usePartner } from '@/hooks/partners/use-partner';
import { usePartnerEditor } from '@/hooks/partners/use-partner-editor';
import type { ScreenProps } from '@/lib/routes';

function PartnerEditor({ partner }: { partner: Partner }): ReactNode {
  const { t } = useTranslation();
  const editor = usePartnerEditor(partner);
  const { control } = editor.form;

  return (
    <EditorScreen title={t('partners.edit')} editor={editor}>
      <Section title={t('partners.fields.logo')}>
        <PhotoField control={control} name="logoKey" />
      </Section>
      <RowCard>
        {!partner.isOperator && (
          <TextField
            control={control}
            name="name"
            label={t('partners.fields.name')}
            autoCapitalize="words"
          />
        )}
        <LinkField
          control={control}
          name="website"
          label={t('partners.fields.website')}
          placeholder={t('partners.fields.websitePlaceholder')}
        />
        <ParagraphField
          control={control}
          name="description"
          label={t('partners.fields.description')}
          placeholder={t('partners.fields.descriptionPlaceholder')}
          limit={PARTNER_LIMITS.description}
        />
      </RowCard>
    </EditorScreen>
  );
}

export function PartnerEditorScreen({ route }: ScreenProps<'PartnerEditor'>): ReactNode {
  const read = usePartner(route.params.partnerId);
  return read.data ? <PartnerEditor partner={read.data} /> : <UnloadedScreen read={read} />;
}
