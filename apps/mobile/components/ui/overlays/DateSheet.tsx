import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePicker, { useDefaultStyles } from 'react-native-ui-datepicker';
import { usePalette } from '@/theme/palette';
import { radius } from '@/theme/tokens';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  value: Date | null;
  onPick(date: Date): void;
  /** Makes the date optional. */
  onClear?(): void;
  onClose(): void;
}

/** Picks a date that is not in the future. */
export function DateSheet({ title, value, onPick, onClear, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const defaultStyles = useDefaultStyles();
  const [now] = useState(() => new Date());
  const [date, setDate] = useState(value ?? now);
  const chosen = { backgroundColor: palette.brand, borderRadius: radius.sm };
  const chosenLabel = { color: palette.onBrand };

  function closeAfter(answer: () => void): void {
    answer();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        <DateTimePicker
          mode="single"
          date={date}
          maxDate={now}
          initialView={value ? 'day' : 'year'}
          onChange={(change) => change.date && setDate(new Date(change.date.valueOf()))}
          components={{
            IconPrev: <Icon name="chevron-back" color="brand" />,
            IconNext: <Icon name="chevron-forward" color="brand" />,
          }}
          styles={{
            ...defaultStyles,
            selected: chosen,
            selected_label: chosenLabel,
            selected_month: chosen,
            selected_month_label: chosenLabel,
            selected_year: chosen,
            selected_year_label: chosenLabel,
          }}
        />
      </Card>
      <ButtonRow>
        {onClear && (
          <Button
            label={t('common.clear')}
            variant="secondary"
            onPress={() => closeAfter(onClear)}
          />
        )}
        <Button label={t('common.done')} onPress={() => closeAfter(() => onPick(date))} />
      </ButtonRow>
    </Sheet>
  );
}
