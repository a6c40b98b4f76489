import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SEGMENT_HEIGHT = 34;
const TRACK_PADDING = 3;

export interface Choices<Value extends string> {
  options: readonly Value[];
  labelOf(option: Value): string;
}

interface Props<Value extends string> extends Choices<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
  countOf?(option: Value): number;
}

export function Segments<Value extends string>({
  options,
  labelOf,
  value,
  onChange,
  countOf,
}: Props<Value>): ReactNode {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      style={[styles.track, hasLargeText && styles.wrapping, { backgroundColor: palette.fill }]}
    >
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={{
            top: (size.touch - SEGMENT_HEIGHT) / 2,
            bottom: (size.touch - SEGMENT_HEIGHT) / 2,
          }}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            hasLargeText ? styles.fitted : styles.even,
            option === value && { backgroundColor: palette.card },
          ]}
        >
          <Text
            variant="secondaryStrong"
            color={option === value ? 'text' : 'muted'}
            centered
            style={styles.label}
          >
            {labelOf(option)}
          </Text>
          <CountBadge count={countOf?.(option) ?? 0} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: radius.sm + TRACK_PADDING },
  wrapping: { flexWrap: 'wrap' },
  even: { flex: 1 },
  fitted: { flexGrow: 1 },
  segment: {
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
