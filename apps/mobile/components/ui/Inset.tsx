import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette, type ColorName } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

/** A tinted block inside a card. */
export function Inset({ ground, children }: { ground: ColorName; children: ReactNode }): ReactNode {
  return <View style={[styles.inset, { backgroundColor: usePalette()[ground] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { flexGrow: 1, gap: space.xs, padding: space.md, borderRadius: radius.sm },
});
