import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { useMarkRef } from '@/hooks/forms/use-first-mark';
import { size, space } from '@/theme/tokens';
import { Text } from '../Text';

/** Ties a field to one value of a form. */
export interface FieldProps<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  const markRef = useMarkRef();
  if (!message) return null;
  return (
    <Text ref={markRef} role="alert" variant="caption" color="danger" style={styles.footnote}>
      {message}
    </Text>
  );
}

export function FieldHint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="muted" style={styles.footnote}>
      {text}
    </Text>
  );
}

interface Props {
  label?: string;
  error: string | undefined;
  children: ReactNode;
}

/** A row of a form: its label, then its control, with its error underneath. */
export function Field({ label, error, children }: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View>
      {label && hasLargeText ? (
        <Text variant="captionStrong" color="muted" style={styles.labelAbove}>
          {label}
        </Text>
      ) : null}
      <View style={styles.row}>
        {label && !hasLargeText ? <Text style={styles.label}>{label}</Text> : null}
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: { maxWidth: '50%' },
  labelAbove: { paddingHorizontal: space.lg, paddingTop: space.sm },
  footnote: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
