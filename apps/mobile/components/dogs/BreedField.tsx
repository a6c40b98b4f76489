import type { DogFields } from '@wagabout/contract';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextField } from '@/components/ui/forms/TextField';
import { TextButton } from '@/components/ui/TextButton';
import { suggestBreeds } from '@/lib/dogs/breeds';
import { space } from '@/theme/tokens';

export function BreedField({ control }: { control: Control<DogFields> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'breed' });
  const [wasFocused, setWasFocused] = useState(false);
  const suggestions = wasFocused ? suggestBreeds(field.value ?? '') : [];

  return (
    <View>
      <TextField
        control={control}
        name="breed"
        label={t('myDogs.fields.breed')}
        placeholder={t('myDogs.fields.breedPlaceholder')}
        autoCapitalize="words"
        onFocus={() => setWasFocused(true)}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.suggestions}
      >
        {suggestions.map((breed) => (
          <TextButton key={breed} label={breed} onPress={() => field.onChange(breed)} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: space.xl, paddingHorizontal: space.lg },
});
