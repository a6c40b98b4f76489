import type { Place, PlaceCluster } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { usePosition } from '@/hooks/account/use-location';
import { useServices } from '@/hooks/app/use-services';
import type { PlaceMapState } from '@/hooks/map/use-place-map';
import { joinDetails } from '@/lib/format';
import { clusterForView } from '@/lib/map/clusters';
import type { MapMarker } from '@/services/map';
import { size } from '@/theme/tokens';
import { ClusterPin, Pin, PositionDot } from './Pin';

interface Props {
  map: PlaceMapState;
  bottomInset: number;
  onLoadFailed(): void;
}

export function PlacesMap({ map, ...view }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const position = usePosition();
  const { camera, bounds, places, selectedPlace } = map;
  // The selected place stays out of the clusters, so that its card always has a pin.
  const others = places.data?.items.filter((place) => place !== selectedPlace) ?? [];
  const { items, clusters } = clusterForView(
    { items: others, clusters: places.data?.clusters ?? [] },
    bounds,
    camera.zoom,
  );

  function placeMarker(place: Place): MapMarker {
    const isSelected = place === selectedPlace;
    return {
      id: place.id,
      point: place.point,
      isOnTop: isSelected,
      view: (
        <Tappable
          aria-label={joinDetails(place.name, t(`places.category.${place.category}`))}
          aria-selected={isSelected}
          onPress={() => map.selectPlace(place)}
          style={styles.target}
        >
          <Pin kind={place.category} large={isSelected} />
        </Tappable>
      ),
    };
  }

  function clusterMarker(cluster: PlaceCluster): MapMarker {
    const { point, count } = cluster;
    return {
      id: `${point.lat},${point.lng}`,
      point,
      view: (
        <Tappable
          aria-label={t('map.cluster', { count })}
          onPress={() => map.openCluster(cluster)}
          style={styles.target}
        >
          <ClusterPin count={count} />
        </Tappable>
      ),
    };
  }

  const markers = [
    ...(position ? [{ id: 'position', point: position, view: <PositionDot /> }] : []),
    ...clusters.map(clusterMarker),
    ...items.concat(selectedPlace ?? []).map(placeMarker),
  ];
  return (
    <MapView camera={camera} markers={markers} onMove={map.move} onPress={map.deselect} {...view} />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
