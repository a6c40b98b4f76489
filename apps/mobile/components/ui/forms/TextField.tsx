import { countCharacters } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { space } from '@/theme/tokens';
import { Input } from '../Input';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';

type Props<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  TextInputProps & { label: string };

/** One line of text. `wide` gives it the whole row, when a section or placeholder names it. */
export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  wide,
  ...input
}: Props<Values, Parsed> & { wide?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const hasLargeText = useHasLargeText();
  return (
    <Field label={wide ? undefined : input.label} error={fieldState.error?.message}>
      <Input
        value={field.value ?? ''}
        onChangeText={field.onChange}
        returnKeyType="done"
        style={[styles.fill, !wide && !hasLargeText && styles.besideLabel]}
        {...input}
      />
    </Field>
  );
}

export function LinkField<Values extends FieldValues, Parsed>(
  props: Props<Values, Parsed>,
): ReactNode {
  return <TextField inputMode="url" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** Several lines of text, with a count of the characters used. */
export function ParagraphField<Values extends FieldValues, Parsed>({
  control,
  name,
  limit,
  ...input
}: Props<Values, Parsed> & { limit: number }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const used = countCharacters(text);
  return (
    <Field error={fieldState.error?.message}>
      <View style={styles.fill}>
        <Input
          multiline
          value={text}
          onChangeText={field.onChange}
          style={styles.paragraph}
          {...input}
        />
        <Text variant="caption" color={used > limit ? 'danger' : 'muted'} style={styles.count}>
          {t('common.characterCount', { used, limit })}
        </Text>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  besideLabel: { textAlign: 'right' },
  paragraph: { minHeight: 80, paddingTop: space.md, textAlignVertical: 'top' },
  count: { textAlign: 'right', paddingVertical: space.sm },
});
