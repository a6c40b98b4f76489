import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import type { ColorName } from '@/theme/palette';
import { size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  icon?: IconName;
}

export function TextButton({ label, onPress, color = 'brand', icon }: Props): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      {(isBusy) => (
        <>
          {isBusy ? (
            <Spinner color={color} />
          ) : (
            icon && <Icon name={icon} color={color} size={18} />
          )}
          <Text variant="secondaryStrong" color={color} style={styles.label}>
            {label}
          </Text>
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
});
