import type { DogProfile } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { formatAge } from '@/lib/dogs/dog-age';
import { formatKm, joinDetails } from '@/lib/format';
import { radius, space } from '@/theme/tokens';
import { DogPills } from './DogPills';

export function DogRow({ dog, onPress }: { dog: DogProfile; onPress(): void }): ReactNode {
  const [photoKey] = dog.photoKeys;
  const hasLargeText = useHasLargeText();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {photoKey ? <Photo photoKey={photoKey} style={styles.photo} /> : null}
      <View style={styles.words}>
        <View style={hasLargeText ? styles.stacked : styles.heading}>
          <Text variant="strong" numberOfLines={1} style={!hasLargeText && styles.name}>
            {dog.name}
          </Text>
          {dog.distanceKm !== null && (
            <Text variant="secondary" color="muted">
              {formatKm(dog.distanceKm)}
            </Text>
          )}
        </View>
        <Text variant="secondary" color="muted" numberOfLines={1} style={styles.detail}>
          {joinDetails(dog.breed, formatAge(dog.birthDate))}
        </Text>
        <DogPills dog={dog} brief />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  photo: { width: 68, height: 68, borderRadius: radius.md },
  words: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  stacked: { alignItems: 'flex-start' },
  name: { flex: 1 },
  detail: { marginBottom: space.xs },
});
