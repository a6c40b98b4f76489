import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { usePalette, type ColorName } from '@/theme/palette';
import { textStyles, type TextVariant } from '@/theme/tokens';

/** Twice the size, as WCAG asks, and no more, so that a row can still hold its words. */
export const MAX_TEXT_SCALE = 2;

interface Props extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        textStyles[variant],
        { color: palette[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
