import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/palette';
import { radius, size } from '@/theme/tokens';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props {
  text: string;
  /** What a screen reader says. */
  label: string;
  selected: boolean;
  disabled?: boolean;
  faint?: boolean;
  onPress(): void;
}

/** One day, hour or minute in a picker's grid. */
export function PickerCell({ text, label, selected, faint, ...props }: Props): ReactNode {
  const palette = usePalette();
  const ink = faint ? 'muted' : 'text';
  return (
    <Tappable
      aria-label={label}
      aria-selected={selected}
      style={[styles.cell, selected && { backgroundColor: palette.brand }]}
      {...props}
    >
      <Text
        variant={selected ? 'strong' : 'body'}
        color={selected ? 'onBrand' : ink}
        maxFontSizeMultiplier={1.3}
        centered
      >
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
});
