import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette, type Tone } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** Gray when left out. */
  tone?: Tone;
  icon?: IconName;
}

/** A small fact that cannot be tapped, such as "Verified". */
export function Pill({ label, tone, icon }: Props): ReactNode {
  const backgroundColor = usePalette()[tone ? (`${tone}Soft` as const) : 'fill'];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text variant="captionStrong" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
