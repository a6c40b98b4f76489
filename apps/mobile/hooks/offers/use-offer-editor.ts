import { offerEndpoints, type Offer, type OfferFields } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { OFFER_READS } from '@/lib/cache/outdated-reads';
import { offerFormSchema, toOfferForm, type OfferForm } from '@/lib/offers/offer-form';

interface OfferEditor extends Editor<OfferForm, OfferFields> {
  remove(offer: Offer): Promise<void>;
}

export function useOfferEditor(offer: Offer | undefined): OfferEditor {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const createOffer = useWrite(offerEndpoints.create, OFFER_READS);
  const updateOffer = useWrite(offerEndpoints.update, OFFER_READS);
  const removeOffer = useWrite(offerEndpoints.remove, OFFER_READS);

  const editor = useEditor({
    schema: offerFormSchema,
    defaults: toOfferForm(offer),
    draftName: `offer:${offer?.id ?? 'new'}`,
    save: (body, { changes, claimKey }) =>
      offer
        ? updateOffer({ params: { id: offer.id }, body: changes })
        : createOffer({ body }, claimKey),
  });

  async function remove({ id }: Offer): Promise<void> {
    const confirmed = await confirm({
      title: t('offers.remove.title'),
      message: t('offers.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await removeOffer({ params: { id } });
    editor.leave();
  }

  return { ...editor, remove };
}
