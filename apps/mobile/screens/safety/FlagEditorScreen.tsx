import { FLAG_LIMITS } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { RadioField } from '@/components/ui/forms/RadioField';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFlagEditor } from '@/hooks/safety/use-flag-editor';
import type { ScreenProps } from '@/lib/routes';
import { FLAG_NOTE_LIMIT, FLAG_REASONS } from '@/lib/safety/flag-form';

export function FlagEditorScreen({ route }: ScreenProps<'FlagEditor'>): ReactNode {
  const { t } = useTranslation();
  const { targetType, conversationId } = route.params;
  const editor = useFlagEditor(route.params);
  const { control } = editor.form;

  return (
    <EditorScreen
      title={t(`safety.flag.title.${targetType}`)}
      submitLabel={t('safety.flag.send')}
      editor={editor}
    >
      {conversationId !== undefined && (
        <Banner
          icon="chatbubbles-outline"
          message={t('safety.flag.sharesMessages', { count: FLAG_LIMITS.messages })}
        />
      )}
      <Section title={t('safety.flag.question')}>
        <RadioField
          control={control}
          name="reason"
          label={t('safety.flag.question')}
          options={FLAG_REASONS[targetType]}
          labelOf={(reason) => t(`safety.flag.reasons.${reason}`)}
        />
      </Section>
      <Section title={t('safety.flag.note')}>
        <RowCard>
          <ParagraphField
            control={control}
            name="note"
            label={t('safety.flag.note')}
            placeholder={t('safety.flag.notePlaceholder')}
            limit={FLAG_NOTE_LIMIT}
          />
        </RowCard>
      </Section>
      <Text variant="caption" color="muted" centered>
        {t('safety.flag.isPrivate')}
      </Text>
    </EditorScreen>
  );
}
