import type { DogFields } from '@wagabout/contract';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/forms/Field';
import { CalendarSheet } from '@/components/ui/overlays/CalendarSheet';
import { MonthSheet } from '@/components/ui/overlays/MonthSheet';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/lib/format';

const toDay = (date: Date): string => formatISO(date, { representation: 'date' });

/** Asks for the month, then the day. An owner who does not know the day leaves it at the first. */
export function BirthDateField({ control }: { control: Control<DogFields> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [picking, setPicking] = useState<'month' | 'day' | null>(null);
  const [today] = useState(() => toDay(new Date()));
  const title = t('myDogs.fields.birthDate');
  const date = field.value ? parseISO(field.value) : null;
  const close = (): void => setPicking(null);

  function pickMonth(firstOfMonth: Date): void {
    if (!date || !isSameMonth(date, firstOfMonth)) field.onChange(toDay(firstOfMonth));
    setPicking('day');
  }

  function clear(): void {
    field.onChange(null);
    close();
  }

  return (
    <View>
      <Row
        title={title}
        value={date ? formatDate(date) : t('common.optional')}
        onPress={() => setPicking('month')}
      />
      <FieldError message={fieldState.error?.message} />
      {picking === 'month' && (
        <MonthSheet title={title} value={date} onPick={pickMonth} onClear={clear} onClose={close} />
      )}
      {picking === 'day' && field.value && (
        <CalendarSheet
          title={title}
          value={field.value}
          maxDate={today}
          onPick={field.onChange}
          onClose={close}
        />
      )}
    </View>
  );
}
