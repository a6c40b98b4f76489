import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import { usePalette, type ColorName } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'brand', ink: 'onBrand' },
  secondary: { ground: 'fill', ink: 'text' },
  wagged: { ground: 'wagSoft', ink: 'wag' },
  danger: { ground: 'fill', ink: 'danger' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

interface Props {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  selected?: boolean;
}

export function Button({ label, variant = 'primary', icon, selected, ...props }: Props): ReactNode {
  const { ground, ink } = VARIANTS[variant];
  const backgroundColor = usePalette()[ground];
  return (
    <Tappable
      aria-label={label}
      aria-selected={selected}
      style={[styles.button, { backgroundColor }]}
      {...props}
    >
      {(isBusy) => (
        <>
          {isBusy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={20} />}
          <Text variant="strong" color={ink} centered style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

/** How much of a row its buttons share evenly. The rest goes to the gaps and the longer labels. */
const ROW_PERCENT = 78;

/** Buttons side by side, which stack when their words do not fit. */
export function ButtonRow({ children }: { children: ReactNode[] }): ReactNode {
  const buttons = children.filter(Boolean);
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, { minWidth: `${ROW_PERCENT / buttons.length}%` }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
