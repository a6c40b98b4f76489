import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { formatWallDate } from '@/lib/wall-clock-format';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { PickerCell } from './PickerCell';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  /** Such as `2027-03-13`. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onPick(date: string): void;
  onClose(): void;
}

/** Picks a day from a month's page. */
export function CalendarSheet({
  title,
  value,
  minDate,
  maxDate,
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [monthsOn, setMonthsOn] = useState(0);
  const page = formatISO(addMonths(parseISO(value), monthsOn), { representation: 'date' });
  const month = formatWallDate(page, 'MMMM y');

  function isOutOfRange(date: string): boolean {
    return (minDate !== undefined && date < minDate) || (maxDate !== undefined && date > maxDate);
  }

  function pick(date: string): void {
    onPick(date);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.months}>
        <RoundButton
          icon="chevron-back"
          label={t('pickers.previousMonth')}
          onPress={() => setMonthsOn(monthsOn - 1)}
        />
        <Text variant="strong" centered aria-live="polite" style={styles.month}>
          {month}
        </Text>
        <RoundButton
          icon="chevron-forward"
          label={t('pickers.nextMonth')}
          onPress={() => setMonthsOn(monthsOn + 1)}
        />
      </View>
      <Calendar
        // It reads its theme only once.
        key={palette.card}
        initialDate={page}
        showSixWeeks
        hideArrows
        renderHeader={() => null}
        dayComponent={({ date, state }) =>
          date && (
            <PickerCell
              text={String(date.day)}
              label={formatWallDate(date.dateString, 'EEEE, MMMM d')}
              selected={date.dateString === value}
              disabled={isOutOfRange(date.dateString)}
              faint={state === 'disabled'}
              onPress={() => pick(date.dateString)}
            />
          )
        }
        theme={{
          calendarBackground: palette.card,
          textSectionTitleColor: palette.muted,
          weekVerticalMargin: 0,
        }}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  calendar: { borderRadius: radius.card, paddingBottom: space.sm, overflow: 'hidden' },
});
