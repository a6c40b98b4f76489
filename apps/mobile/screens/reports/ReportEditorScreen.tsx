import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportFormFields } from '@/components/reports/ReportFormFields';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { useReportEditor } from '@/hooks/reports/use-report-editor';

export function ReportEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const editor = useReportEditor();
  return (
    <EditorScreen
      title={t('reports.editor.title')}
      submitLabel={t('reports.editor.post')}
      editor={editor}
    >
      <ReportFormFields editor={editor} />
    </EditorScreen>
  );
}
