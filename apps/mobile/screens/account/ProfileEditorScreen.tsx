import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFormFields } from '@/components/account/ProfileFormFields';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { useProfileEditor } from '@/hooks/account/use-profile-editor';

export function ProfileEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const editor = useProfileEditor();
  return (
    <EditorScreen title={t('account.profile.title')} editor={editor}>
      <ProfileFormFields control={editor.form.control} />
    </EditorScreen>
  );
}
