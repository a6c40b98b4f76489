import type { ReactNode } from 'react';
import { useController, type FieldError as FormError, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError, type FieldProps } from '@/components/ui/forms/Field';
import { usePhotoSlots } from '@/hooks/photos/use-photo-slots';
import { space } from '@/theme/tokens';
import { AddPhotoTile, PhotoTile } from './PhotoTile';

interface GridProps {
  keys: string[];
  limit: number;
  wide?: boolean;
  error: FormError | undefined;
  onChange(keys: string[]): void;
}

function PhotoGrid({ keys, limit, wide, error, onChange }: GridProps): ReactNode {
  const { t } = useTranslation();
  const photos = usePhotoSlots(keys, limit, onChange);
  const cell = [styles.cell, wide && styles.wideCell];
  const uploadProblem = photos.slots.find((slot) => slot.problem)?.problem;
  const isUploading = photos.slots.some((slot) => slot.key === null);
  const formProblem = error && (isUploading ? t('photos.stillUploading') : error.message);

  return (
    <View style={styles.field}>
      <View style={styles.grid}>
        {photos.slots.map((slot, index) => (
          <View key={slot.id} style={cell}>
            <PhotoTile slot={slot} index={index} photos={photos} />
          </View>
        ))}
        {photos.slots.length < limit && (
          <View style={cell}>
            <AddPhotoTile onPress={photos.add} />
          </View>
        )}
      </View>
      <FieldError message={uploadProblem ?? formProblem} />
    </View>
  );
}

/** A form's list of photo keys. To set it from outside, give it a new `key` too. */
export function PhotosField<Values extends FieldValues, Parsed>({
  limit,
  ...props
}: FieldProps<Values, Parsed> & { limit: number }): ReactNode {
  const { field, fieldState } = useController(props);
  return (
    <PhotoGrid
      keys={field.value}
      limit={limit}
      error={fieldState.error}
      onChange={field.onChange}
    />
  );
}

/** The same for one photo key, or null. `wide` shapes it as a cover. */
export function PhotoField<Values extends FieldValues, Parsed>({
  wide,
  ...props
}: FieldProps<Values, Parsed> & { wide?: boolean }): ReactNode {
  const { field, fieldState } = useController(props);
  return (
    <PhotoGrid
      keys={field.value ? [field.value] : []}
      limit={1}
      wide={wide}
      error={fieldState.error}
      onChange={([key = null]) => field.onChange(key)}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  wideCell: { width: '100%', aspectRatio: 2 },
});
