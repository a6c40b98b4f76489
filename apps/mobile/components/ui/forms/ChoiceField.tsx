import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space, textStyles } from '@/theme/tokens';
import { Icon } from '../Icon';
import { Segments, type Choices } from '../Segments';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Parsed, Option extends string> = FieldProps<Values, Parsed> &
  Choices<Option> & { label: string };

/** A choice between two or three, all in view. */
export function SegmentsField<Values extends FieldValues, Parsed, Option extends string>({
  control,
  name,
  label,
  ...choices
}: Props<Values, Parsed, Option>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const hasLargeText = useHasLargeText();
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View style={[styles.segments, !hasLargeText && styles.segmentsBesideLabel]}>
        <Segments {...choices} value={field.value} onChange={field.onChange} />
      </View>
    </Field>
  );
}

/** A choice from a list that drops down. */
export function DropdownField<Values extends FieldValues, Parsed, Option extends string>({
  control,
  name,
  label,
  options,
  labelOf,
}: Props<Values, Parsed, Option>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const textAlign = useHasLargeText() ? 'left' : 'right';
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Dropdown
        accessibilityLabel={label}
        data={options.map((value) => ({ value, label: labelOf(value) }))}
        labelField="label"
        valueField="value"
        value={field.value}
        onChange={(item: { value: Option }) => field.onChange(item.value)}
        placeholder={t('common.choose')}
        autoScroll={false}
        activeColor={palette.brandSoft}
        renderItem={(item: { label: string }) => <Text style={styles.item}>{item.label}</Text>}
        renderRightIcon={() => <Icon name="chevron-down" color="muted" size={18} />}
        style={styles.dropdown}
        containerStyle={[
          styles.list,
          { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
        placeholderStyle={[styles.value, { color: palette.muted, textAlign }]}
        selectedTextStyle={[styles.value, { color: palette.text, textAlign }]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  segments: { flex: 1, paddingVertical: space.sm },
  segmentsBesideLabel: { maxWidth: 200 },
  dropdown: { flex: 1, height: size.row },
  value: { ...textStyles.body, marginRight: space.md },
  list: { borderRadius: radius.md, overflow: 'hidden', boxShadow: floatingShadow },
  item: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
