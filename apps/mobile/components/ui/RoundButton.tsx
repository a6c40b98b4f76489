import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityValue } from 'react-native';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  primary?: boolean;
  /** Lifts it off a photo or the map. */
  floating?: boolean;
  count?: number;
  /** The count in words, for a screen reader. */
  accessibilityValue?: AccessibilityValue;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  primary,
  floating,
  count = 0,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  const ink = primary ? 'onBrand' : 'text';
  const backgroundColor = primary ? palette.brand : palette.card;
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, { backgroundColor }, floating && styles.floating]}
      {...props}
    >
      {(isBusy) => (
        <>
          {isBusy ? <Spinner color={ink} /> : <Icon name={icon} color={ink} />}
          <View style={styles.count}>
            <CountBadge count={count} />
          </View>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { boxShadow: floatingShadow },
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
});
