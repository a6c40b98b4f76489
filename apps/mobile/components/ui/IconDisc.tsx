import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { usePalette, type Tone } from '@/theme/palette';
import { radius } from '@/theme/tokens';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  /** Gray when left out. */
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone, size = 44 }: Props): ReactNode {
  const backgroundColor = usePalette()[tone ? (`${tone}Soft` as const) : 'fill'];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone ?? 'muted'} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
