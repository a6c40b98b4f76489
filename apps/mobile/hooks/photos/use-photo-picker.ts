import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useServices } from '@/hooks/app/use-services';

/** Returns a function that offers the camera or the library, and resolves to the local photos. */
export function usePhotoPicker(): (limit: number) => Promise<string[]> {
  const { t } = useTranslation();
  const { photos, links } = useServices();
  const { choose, confirm } = useOverlays();

  return async (limit) => {
    const choice = await choose(t('photos.add'), [
      { source: 'camera', label: t('photos.camera'), icon: 'camera-outline' },
      { source: 'library', label: t('photos.library'), icon: 'images-outline' },
    ] as const);
    if (!choice) return [];

    const picked = await photos.pick(choice.source, limit);
    if (picked !== 'denied') return picked;

    const wantsSettings = await confirm({
      title: t(`photos.denied.${choice.source}`),
      message: t('photos.denied.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (wantsSettings) await links.openSettings();
    return [];
  };
}
