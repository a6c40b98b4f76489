import type { DogProfile } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import { formatAge } from '@/lib/dogs/dog-age';
import { formatKm, joinDetails } from '@/lib/format';
import { size, space } from '@/theme/tokens';
import { DogPills } from './DogPills';

export function DogFacts({ dog, isMatch }: { dog: DogProfile; isMatch: boolean }): ReactNode {
  const { t } = useTranslation();
  const { name, breed, birthDate, sex, bio, owner, distanceKm } = dog;
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View>
        <View style={hasLargeText ? styles.stacked : styles.heading}>
          <Text role="heading" variant="title" style={!hasLargeText && styles.name}>
            {name}
          </Text>
          {distanceKm !== null && (
            <Pill label={formatKm(distanceKm)} tone="brand" icon="location" />
          )}
        </View>
        <Text color="muted">
          {joinDetails(breed, formatAge(birthDate), t(`myDogs.sex.${sex}`))}
        </Text>
      </View>
      <DogPills dog={dog} isMatch={isMatch} />
      {bio ? <Text>{bio}</Text> : null}
      <RowCard>
        <Row
          leading={<IconDisc icon="person" tone="brand" size={size.touch} />}
          title={owner.displayName}
          strong
          detail={t('dogs.profile.ownerOf', { name })}
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
