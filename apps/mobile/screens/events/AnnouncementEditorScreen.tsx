import { EVENT_LIMITS } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { ParagraphField } from '@/components/ui/forms/TextField';
import { Text } from '@/components/ui/Text';
import { useAnnouncementEditor } from '@/hooks/events/use-announcement-editor';
import type { ScreenProps } from '@/lib/routes';

export function AnnouncementEditorScreen({ route }: ScreenProps<'AnnouncementEditor'>): ReactNode {
  const { t } = useTranslation();
  const editor = useAnnouncementEditor(route.params.eventId);

  return (
    <EditorScreen title={t('events.announcements.create')} editor={editor}>
      <RowCard>
        <ParagraphField
          control={editor.form.control}
          name="text"
          label={t('events.announcements.label')}
          placeholder={t('events.announcements.placeholder')}
          limit={EVENT_LIMITS.announcement}
          autoFocus
        />
      </RowCard>
      <Text variant="secondary" color="muted" centered>
        {t('events.announcements.audience')}
      </Text>
    </EditorScreen>
  );
}
