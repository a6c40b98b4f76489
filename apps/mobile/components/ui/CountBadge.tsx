import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { Text } from './Text';

const MAX_SHOWN = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const palette = usePalette();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: palette.brand }]}>
      <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
