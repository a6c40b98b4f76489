import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyFields } from '@/components/places/PolicyFields';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { Text } from '@/components/ui/Text';
import { useSuggestionEditor } from '@/hooks/places/use-suggestion-editor';
import type { ScreenProps } from '@/lib/routes';

export function SuggestEditScreen({ route }: ScreenProps<'SuggestEdit'>): ReactNode {
  const { t } = useTranslation();
  const { place } = route.params;
  const editor = useSuggestionEditor(place);

  return (
    <EditorScreen title={t('places.suggestion.title')} editor={editor}>
      <Text variant="secondary" color="muted">
        {t('places.suggestion.explanation', { name: place.name })}
      </Text>
      <PolicyFields control={editor.form.control} />
    </EditorScreen>
  );
}
