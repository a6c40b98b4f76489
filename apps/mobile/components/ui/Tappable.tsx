import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { usePress, type PressHandler } from '@/hooks/app/use-press';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isBusy: boolean) => ReactNode);
}

/** What every control is built on: it shows a press, and cannot fire again while it works. */
export function Tappable({ onPress, style, children, disabled, ...props }: Props): ReactNode {
  const { press, isBusy } = usePress(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
