import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';

/** Sits among the round buttons of a title bar. */
export function ReportButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().brand;
  return (
    <Tappable
      aria-label={t('reports.reportLabel')}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Text variant="secondaryStrong" color="onBrand" maxFontSizeMultiplier={1.3}>
        {t('reports.report')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
});
