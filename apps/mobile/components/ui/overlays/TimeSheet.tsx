import { range } from 'es-toolkit/math/range';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWallTime } from '@/lib/wall-clock-format';
import { Button } from '../Button';
import { Segments } from '../Segments';
import { PickerCell } from './PickerCell';
import { PickerGrid } from './PickerGrid';
import { Sheet } from './Sheet';

const HALF_STARTS = { am: 0, pm: 12 };
const HOURS = range(12);
const MINUTES = range(0, 60, 5);

const twoDigits = (number: number): string => String(number).padStart(2, '0');

interface Props {
  title: string;
  /** Such as `15:00`. */
  value: string;
  onPick(time: string): void;
  onClose(): void;
}

/** Picks a time of day. It holds no date, so the phone's own clock changes cannot shift it. */
export function TimeSheet({ title, value, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3)));
  const half = hour < HALF_STARTS.pm ? 'am' : 'pm';
  const dialHour = hour - HALF_STARTS[half];
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;

  function finish(): void {
    onPick(time);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Segments
        options={['am', 'pm']}
        labelOf={(option) => t(`pickers.${option}`)}
        value={half}
        onChange={(option) => setHour(HALF_STARTS[option] + dialHour)}
      />
      <PickerGrid
        title={t('pickers.hour')}
        cells={HOURS.map((option) => (
          <PickerCell
            key={option}
            text={String(option || 12)}
            label={t('pickers.oClock', { hour: option || 12 })}
            selected={option === dialHour}
            onPress={() => setHour(HALF_STARTS[half] + option)}
          />
        ))}
      />
      <PickerGrid
        title={t('pickers.minute')}
        cells={MINUTES.map((option) => (
          <PickerCell
            key={option}
            text={`:${twoDigits(option)}`}
            label={t('pickers.minutesPast', { minutes: option })}
            selected={option === minute}
            onPress={() => setMinute(option)}
          />
        ))}
      />
      <Button label={t('pickers.setTime', { time: formatWallTime(time) })} onPress={finish} />
    </Sheet>
  );
}
