import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferFormFields } from '@/components/offers/OfferFormFields';
import { RowCard } from '@/components/ui/Card';
import { EditorScreen } from '@/components/ui/forms/EditorScreen';
import { DangerRow } from '@/components/ui/Row';
import { useOfferEditor } from '@/hooks/offers/use-offer-editor';
import type { ScreenProps } from '@/lib/routes';

export function OfferEditorScreen({ route }: ScreenProps<'OfferEditor'>): ReactNode {
  const { t } = useTranslation();
  const offer = route.params?.offer;
  const editor = useOfferEditor(offer);

  return (
    <EditorScreen title={offer ? t('offers.staff.edit') : t('offers.staff.add')} editor={editor}>
      <OfferFormFields control={editor.form.control} />
      {offer && (
        <RowCard>
          <DangerRow label={t('offers.remove.action')} onPress={() => editor.remove(offer)} />
        </RowCard>
      )}
    </EditorScreen>
  );
}
