import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import type { History } from '@/hooks/chat/use-history';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space } from '@/theme/tokens';

/**
 * It floats over the list. As a header it would give way to a row that has not been measured, and
 * the list would hold that row still in place of the one that the owner is reading.
 */
export function EarlierStatus({ history }: { history: History }): ReactNode {
  const { isLoadingEarlier, hasEarlierFailed, loadEarlier } = history;
  const { t } = useTranslation();
  const backgroundColor = usePalette().card;
  if (!isLoadingEarlier && !hasEarlierFailed) return null;

  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {isLoadingEarlier ? (
        <Spinner />
      ) : (
        <TextButton label={t('chat.earlier')} onPress={loadEarlier} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
});
