import { ALERT_RADIUS_KM, REPORT_LIMITS, reportTypeSchema } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/photos/PhotosField';
import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ParagraphField, TextField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { Wrap } from '@/components/ui/Wrap';
import type { ReportEditor } from '@/hooks/reports/use-report-editor';
import { LastSeenFields } from './LastSeenFields';

export function ReportFormFields({ editor }: { editor: ReportEditor }): ReactNode {
  const { t } = useTranslation();
  const { type, dogs, dog: chosenDog } = editor;
  const { control } = editor.form;

  return (
    <>
      <Segments
        options={reportTypeSchema.options}
        labelOf={(option) => t(`reports.type.${option}`)}
        value={type}
        onChange={editor.setType}
      />
      {type === 'lost' && dogs.length > 0 && (
        <Section title={t('reports.editor.ownDog')}>
          <Wrap>
            {dogs.map((dog) => (
              <Chip
                key={dog.id}
                icon="paw"
                label={dog.name}
                selected={dog === chosenDog}
                onPress={() => editor.fillFrom(dog === chosenDog ? undefined : dog)}
              />
            ))}
          </Wrap>
        </Section>
      )}
      <PhotoField key={editor.photoFieldKey} control={control} name="photoKey" />
      <Section title={t('reports.editor.description')}>
        <RowCard>
          <ParagraphField
            control={control}
            name="description"
            label={t('reports.editor.description')}
            placeholder={t(`reports.editor.descriptionPlaceholder.${type}`)}
            limit={REPORT_LIMITS.description}
          />
        </RowCard>
      </Section>
      <Section
        title={t('reports.editor.contact')}
        note={t('reports.editor.contactNote', { km: ALERT_RADIUS_KM })}
      >
        <RowCard>
          <TextField
            wide
            control={control}
            name="contactText"
            label={t('reports.editor.contact')}
            placeholder={t('reports.editor.contactPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </RowCard>
      </Section>
      <Section title={t('reports.editor.lastSeen')} note={t('reports.editor.pinNote')}>
        <LastSeenFields control={control} type={type} />
      </Section>
    </>
  );
}
