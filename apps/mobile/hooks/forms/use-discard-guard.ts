import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';

/** Asks before ✕ or the back button throws changes away. Returns how to stop asking. */
export function useDiscardGuard(hasChanges: boolean, onLeave: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isLifted = useRef(false);

  useEffect(
    () => (hasChanges ? undefined : navigation.addListener('beforeRemove', onLeave)),
    [hasChanges, navigation, onLeave],
  );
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
    if (!mayLeave) return;
    onLeave();
    navigation.dispatch(data.action);
  });

  return () => {
    isLifted.current = true;
  };
}
