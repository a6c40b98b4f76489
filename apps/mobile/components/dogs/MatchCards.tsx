import { MATCHES_PER_DAY, type DogProfile } from '@wagabout/contract';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { IconDisc } from '@/components/ui/IconDisc';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { formatKm, joinDetails } from '@/lib/format';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

/** A card is a third of the screen wide, whatever the size of its text. */
const MAX_CARD_TEXT_SCALE = 1.3;

interface Props {
  dogs: DogProfile[];
  onOpen(dog: DogProfile): void;
}

function MatchCard({ dog, onPress }: { dog: DogProfile; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().card;
  const [photoKey] = dog.photoKeys;
  const distance = dog.distanceKm !== null && formatKm(dog.distanceKm);
  const hasWagged = dog.wags.receivedBy.length > 0;

  return (
    <Tappable
      aria-label={joinDetails(dog.name, distance, hasWagged && t('dogs.wag.received'))}
      onPress={onPress}
      style={[styles.card, { backgroundColor }]}
    >
      {photoKey ? <Photo photoKey={photoKey} style={styles.photo} /> : null}
      {hasWagged && (
        <View style={styles.badge}>
          <IconDisc icon="paw" tone="wag" size={28} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}>
          {dog.name}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_CARD_TEXT_SCALE}>
          {distance}
        </Text>
      </View>
    </Tappable>
  );
}

/** A card keeps its width on a day with fewer matches. */
export function MatchCards({ dogs, onOpen }: Props): ReactNode {
  const slots = range(MATCHES_PER_DAY).map((index) => dogs[index]);
  return (
    <View style={styles.row}>
      {slots.map((dog, index) => (
        <View key={dog?.id ?? index} style={styles.slot}>
          {dog && <MatchCard dog={dog} onPress={() => onOpen(dog)} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, marginBottom: space.sm },
  slot: { flex: 1 },
  card: { borderRadius: radius.card, overflow: 'hidden' },
  photo: { width: '100%', aspectRatio: 1 },
  badge: { position: 'absolute', top: space.xs, right: space.xs },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
