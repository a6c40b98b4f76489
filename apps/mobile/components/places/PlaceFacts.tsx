import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, RowCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useConfirmPlace } from '@/hooks/places/use-confirm-place';
import type { ShownPlace } from '@/hooks/places/use-place';
import { formatAgo } from '@/lib/format';
import { size, space } from '@/theme/tokens';
import { AmenityPills } from './AmenityPills';

/** A place's policy and amenities, and how lately an owner vouched for them. */
export function PlaceFacts({ place }: { place: ShownPlace }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirmPlace(place.id);

  return (
    <>
      <Section title={t('places.policy')}>
        <RowCard>
          <Text color={place.policy ? 'text' : 'muted'} style={styles.policy}>
            {place.policy || t('places.noPolicy')}
          </Text>
          <View style={styles.confirmation}>
            <Text variant="secondary" color="muted" style={styles.when}>
              {place.confirmedAt
                ? t('places.detail.confirmed', { when: formatAgo(place.confirmedAt) })
                : t('places.detail.neverConfirmed')}
            </Text>
            {place.canConfirm && (
              <TextButton label={t('places.detail.confirm')} onPress={confirm} />
            )}
          </View>
        </RowCard>
      </Section>
      <Section title={t('places.amenities')}>
        <Card>
          {place.amenities.length > 0 ? (
            <AmenityPills amenities={place.amenities} />
          ) : (
            <Text color="muted">{t('places.noAmenities')}</Text>
          )}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  policy: { paddingHorizontal: space.lg, paddingVertical: space.md },
  confirmation: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  when: { flex: 1 },
});
