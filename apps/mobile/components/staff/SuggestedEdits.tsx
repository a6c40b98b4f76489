import type { Place } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Inset } from '@/components/ui/Inset';
import { PagedList } from '@/components/ui/PagedList';
import { Text } from '@/components/ui/Text';
import { useSuggestedEdits } from '@/hooks/staff/use-queues';
import { formatAgo } from '@/lib/format';
import { space } from '@/theme/tokens';
import { PlaceQueueCard } from './PlaceQueueCard';

const SIDES = [
  { side: 'now', ground: 'floor', ink: 'muted' },
  { side: 'suggested', ground: 'brandSoft', ink: 'brand' },
] as const;

/** Old beside new, or nothing when the two are the same. */
function Change({ title, ...words }: Record<'title' | 'now' | 'suggested', string>): ReactNode {
  const { t } = useTranslation();
  if (words.now === words.suggested) return null;
  return (
    <View style={styles.change}>
      <Text variant="secondaryStrong">{title}</Text>
      <View style={styles.sides}>
        {SIDES.map(({ side, ground, ink }) => (
          <View key={side} accessible style={styles.side}>
            <Inset ground={ground}>
              <Text variant="captionStrong" color={ink}>
                {t(`staff.edits.${side}`)}
              </Text>
              <Text variant="secondary">{words[side]}</Text>
            </Inset>
          </View>
        ))}
      </View>
    </View>
  );
}

export function SuggestedEdits(): ReactNode {
  const { t } = useTranslation();
  const { queue, accept, decline } = useSuggestedEdits();

  const policyOf = ({ policy }: Pick<Place, 'policy'>): string => policy || t('places.noPolicy');
  const amenitiesOf = ({ amenities }: Pick<Place, 'amenities'>): string =>
    amenities.map((amenity) => t(`places.amenity.${amenity}`)).join('\n') ||
    t('places.noAmenities');

  return (
    <PagedList
      read={queue}
      hasOwnCard={() => true}
      renderItem={(edit) => (
        <PlaceQueueCard key={edit.id} place={edit.place}>
          <Change
            title={t('places.policy')}
            now={policyOf(edit.place)}
            suggested={policyOf(edit)}
          />
          <Change
            title={t('places.amenities')}
            now={amenitiesOf(edit.place)}
            suggested={amenitiesOf(edit)}
          />
          <Text variant="caption" color="muted">
            {t('staff.edits.suggestedBy', {
              name: edit.author?.displayName ?? t('common.deletedUser'),
              when: formatAgo(edit.createdAt),
            })}
          </Text>
          <ButtonRow>
            <Button label={t('staff.edits.accept')} icon="checkmark" onPress={() => accept(edit)} />
            <Button
              label={t('staff.edits.decline.action')}
              variant="danger"
              onPress={() => decline(edit)}
            />
          </ButtonRow>
        </PlaceQueueCard>
      )}
      empty={
        <BlankSlate
          art="create-outline"
          title={t('staff.edits.empty')}
          detail={t('staff.edits.emptyDetail')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  change: { gap: space.sm },
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1 },
});
