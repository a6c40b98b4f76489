import { placeEndpoints } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';
import { useWrite } from '@/hooks/server/use-write';

export function useConfirmPlace(id: string): () => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const { haptics } = useServices();
  const confirm = useWrite(placeEndpoints.confirm, [placeEndpoints.get]);

  return async () => {
    await confirm({ params: { id } });
    haptics.success();
    toast(t('places.detail.thanks'));
  };
}
