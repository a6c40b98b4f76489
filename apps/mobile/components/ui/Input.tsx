import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { usePalette } from '@/theme/palette';
import { size, textStyles } from '@/theme/tokens';
import { MAX_TEXT_SCALE } from './Text';

interface Props extends ComponentProps<typeof TextInput> {
  /** What a screen reader says. */
  label: string;
}

/** A bare text input in the theme's type and colors. */
export function Input({ label, style, ...props }: Props): ReactNode {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={palette.muted}
      cursorColor={palette.brand}
      style={[styles.input, { color: palette.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.row, minWidth: 0, padding: 0, fontSize: textStyles.body.fontSize },
});
