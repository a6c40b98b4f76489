import type { DogFields } from '@wagabout/contract';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/forms/Field';
import { DateSheet } from '@/components/ui/overlays/DateSheet';
import { Row } from '@/components/ui/Row';
import { formatDate } from '@/lib/format';

export function BirthDateField({ control }: { control: Control<DogFields> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'birthDate' });
  const [isPicking, setIsPicking] = useState(false);
  const date = field.value ? parseISO(field.value) : null;

  return (
    <View>
      <Row
        title={t('myDogs.fields.birthDate')}
        value={date ? formatDate(date) : t('myDogs.fields.birthDatePlaceholder')}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <DateSheet
          title={t('myDogs.fields.birthDate')}
          value={date}
          onPick={(picked) => field.onChange(formatISO(picked, { representation: 'date' }))}
          onClear={() => field.onChange(null)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
