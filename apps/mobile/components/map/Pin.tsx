import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/theme/palette';
import { pins, type PinKind } from '@/theme/pins';
import { floatingShadow, radius } from '@/theme/tokens';

interface DiscProps {
  color: string;
  size: number;
  children?: ReactNode;
}

/** The white-ringed shape of everything that sits on the map. */
export function Disc({ color, size, children }: DiscProps): ReactNode {
  const borderColor = usePalette().onScrim;
  return (
    <View
      style={[styles.disc, { minWidth: size, height: size, backgroundColor: color, borderColor }]}
    >
      {children}
    </View>
  );
}

export function Pin({ kind, large }: { kind: PinKind; large?: boolean }): ReactNode {
  const { icon, color } = pins[kind];
  return (
    <Disc color={color} size={large ? 50 : 38}>
      <Icon name={icon} color="onScrim" size={large ? 24 : 18} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    boxShadow: floatingShadow,
  },
});
