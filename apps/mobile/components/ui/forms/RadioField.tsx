import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { RowCard } from '../Card';
import { Icon } from '../Icon';
import type { Choices } from '../Segments';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FieldError, type FieldProps } from './Field';

/** A card of choices, one to a row, for options that take a few words each. */
export function RadioField<Values extends FieldValues, Parsed, Option extends string>({
  control,
  name,
  label,
  options,
  labelOf,
}: FieldProps<Values, Parsed> & Choices<Option> & { label: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <RowCard>
        {options.map((option) => {
          const isChosen = option === field.value;
          return (
            <Tappable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => void field.onChange(option)}
              style={styles.option}
            >
              <Icon
                name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                color={isChosen ? 'brand' : 'muted'}
              />
              <Text style={styles.label}>{labelOf(option)}</Text>
            </Tappable>
          );
        })}
      </RowCard>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  option: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1, paddingVertical: space.md },
});
