import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventsAtPlace } from '@/components/events/EventsAtPlace';
import { PointMap } from '@/components/map/PointMap';
import { PlaceFacts } from '@/components/places/PlaceFacts';
import { PlaceHeading } from '@/components/places/PlaceHeading';
import { RemovePlaceRow } from '@/components/staff/RemovePlaceRow';
import { Banner } from '@/components/ui/Banner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { StaleBanner, UnloadedScreen } from '@/components/ui/ReadStates';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/app/use-services';
import { useDirections } from '@/hooks/map/use-directions';
import { usePlace } from '@/hooks/places/use-place';
import type { ScreenProps } from '@/lib/routes';

const MAP_HEIGHT = 220;

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>): ReactNode {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const { sharing } = useServices();
  const openDirections = useDirections();
  const read = usePlace(placeId);
  const place = read.data;
  if (!place) return <UnloadedScreen read={read} />;

  return (
    <Screen>
      <ScrollBody hero={<PointMap point={place.point} pin={place.category} height={MAP_HEIGHT} />}>
        <StaleBanner read={read} />
        {place.hiddenByFlags && (
          <Banner icon="eye-off-outline" message={t('places.detail.hidden')} />
        )}
        <PlaceHeading place={place} />
        <ButtonRow>
          <Button
            label={t('places.directions')}
            icon="navigate"
            onPress={() => openDirections(place)}
          />
          <Button
            label={t('places.detail.playDate')}
            variant="secondary"
            onPress={() => navigation.navigate('EventEditor', { placeId })}
          />
        </ButtonRow>
        <PlaceFacts place={place} />
        <EventsAtPlace placeId={placeId} />
        <RowCard>
          <Row
            icon="create-outline"
            title={t('places.suggestion.title')}
            onPress={() => navigation.navigate('SuggestEdit', { place })}
          />
        </RowCard>
        <TextButton
          label={t('places.detail.flag')}
          color="danger"
          onPress={() =>
            navigation.navigate('FlagEditor', { targetType: 'place', targetId: placeId })
          }
        />
        <RemovePlaceRow place={place} />
        {place.sourceCredit ? (
          <Text variant="caption" color="muted" centered>
            {t('places.detail.credit', { credit: place.sourceCredit })}
          </Text>
        ) : null}
      </ScrollBody>
      <TopBar floating>
        {place.canEdit && (
          <RoundButton
            icon="pencil"
            label={t('common.edit')}
            floating
            onPress={() => navigation.navigate('PlaceEditor', { placeId })}
          />
        )}
        {place.shareUrl ? (
          <RoundButton
            icon="share-outline"
            label={t('places.detail.share')}
            floating
            onPress={() => sharing.shareText(`${place.name}\n${place.shareUrl}`)}
          />
        ) : null}
      </TopBar>
    </Screen>
  );
}
