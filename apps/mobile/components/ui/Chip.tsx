import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const HEIGHT = 36;

interface Props {
  label: string;
  onPress: PressHandler;
  selected?: boolean;
  icon?: IconName;
  opensMenu?: boolean;
  /** Lifts it off the map. */
  floating?: boolean;
}

/** A filter or a choice that can be tapped. */
export function Chip({ label, onPress, selected, icon, opensMenu, floating }: Props): ReactNode {
  const palette = usePalette();
  const ink = selected ? 'onBrand' : 'text';
  const backgroundColor = selected ? palette.brand : palette.card;
  return (
    <Tappable
      aria-label={label}
      aria-selected={selected}
      hitSlop={(size.touch - HEIGHT) / 2}
      onPress={onPress}
      style={[styles.chip, { backgroundColor }, floating && styles.floating]}
    >
      {(isBusy) => (
        <>
          {isBusy ? <Spinner color={ink} /> : icon && <Icon name={icon} color={ink} size={16} />}
          <Text variant="secondary" color={ink} style={styles.label}>
            {label}
          </Text>
          {opensMenu && <Icon name="chevron-down" color={ink} size={14} />}
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  floating: { boxShadow: floatingShadow },
  label: { fontWeight: '500', flexShrink: 1 },
});
