import { format } from 'date-fns/format';
import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { PickerCell } from './PickerCell';
import { PickerGrid } from './PickerGrid';
import { Sheet } from './Sheet';

const YEARS_AGO = range(20);
const MONTHS = range(12);

interface Props {
  title: string;
  value: Date | null;
  onPick(firstOfMonth: Date): void;
  onClear(): void;
  onClose(): void;
}

/** Picks a month of the past, which a calendar's arrows would take too long to reach. */
export function MonthSheet({ title, value, onPick, onClear, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [now] = useState(() => new Date());
  const [year, setYear] = useState((value ?? now).getFullYear());
  const years = YEARS_AGO.map((ago) => now.getFullYear() - ago);
  const months = MONTHS.map((month) => new Date(year, month));

  return (
    <Sheet title={title} onClose={onClose}>
      <PickerGrid
        title={t('pickers.year')}
        columns={5}
        cells={years.map((option) => (
          <PickerCell
            key={option}
            text={String(option)}
            label={String(option)}
            selected={option === year}
            onPress={() => setYear(option)}
          />
        ))}
      />
      <PickerGrid
        title={t('pickers.month')}
        columns={4}
        cells={months.map((first, month) => (
          <PickerCell
            key={month}
            text={format(first, 'MMM')}
            label={format(first, 'MMMM y')}
            selected={value?.getFullYear() === year && value.getMonth() === month}
            disabled={first > now}
            onPress={() => onPick(first)}
          />
        ))}
      />
      {value && <Button label={t('common.clear')} variant="secondary" onPress={onClear} />}
    </Sheet>
  );
}
