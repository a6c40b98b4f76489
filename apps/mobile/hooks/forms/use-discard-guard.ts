import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';

/** Asks before ✕ or the back button throws changes away. Returns how to stop asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isLifted.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
