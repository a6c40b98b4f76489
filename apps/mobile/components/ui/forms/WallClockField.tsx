import type { WallClock } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatWallDate, formatWallTime } from '@/lib/wall-clock-format';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { CalendarSheet } from '../overlays/CalendarSheet';
import { TimeSheet } from '../overlays/TimeSheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

const PARTS = ['date', 'time'] as const;
const PART_HEIGHT = 36;

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  label: string;
  minDate?: string;
  maxDate?: string;
  /** Told after the form has taken the new value. */
  onMoved?(from: WallClock, to: WallClock): void;
}

/** A day and a time, each of which opens its own picker. */
export function WallClockField<Values extends FieldValues, Parsed>({
  label,
  minDate,
  maxDate,
  onMoved,
  ...props
}: Props<Values, Parsed>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { field, fieldState } = useController(props);
  const [picking, setPicking] = useState<keyof WallClock | null>(null);
  const clock: WallClock = field.value;
  const words = { date: formatWallDate(clock.date), time: formatWallTime(clock.time) };
  const backgroundColor = fieldState.error ? palette.dangerSoft : palette.fill;
  const sheet = { title: label, onClose: () => setPicking(null) };

  function move(part: Partial<WallClock>): void {
    const moved = { ...clock, ...part };
    field.onChange(moved);
    onMoved?.(clock, moved);
  }

  return (
    <View>
      <Field label={label} error={fieldState.error?.message}>
        <View style={styles.parts}>
          {PARTS.map((part) => (
            <Tappable
              key={part}
              aria-label={t(`pickers.${part}Of`, { label, value: words[part] })}
              hitSlop={(size.touch - PART_HEIGHT) / 2}
              onPress={() => setPicking(part)}
              style={[styles.part, { backgroundColor }]}
            >
              <Text variant="secondaryStrong" color={fieldState.error ? 'danger' : 'text'}>
                {words[part]}
              </Text>
            </Tappable>
          ))}
        </View>
      </Field>
      {picking === 'date' && (
        <CalendarSheet
          {...sheet}
          value={clock.date}
          minDate={minDate}
          maxDate={maxDate}
          onPick={(date) => move({ date })}
        />
      )}
      {picking === 'time' && (
        <TimeSheet {...sheet} value={clock.time} onPick={(time) => move({ time })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  part: {
    minHeight: PART_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});
