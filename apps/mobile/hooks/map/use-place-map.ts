import { useIsFocused } from '@react-navigation/native';
import { isInside, placeSearchEndpoints } from '@wagabout/contract';
import type { Bounds, Place, PlaceCluster, PlaceFilters, PlaceMap } from '@wagabout/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLocation } from '@/hooks/account/use-location';
import { useSaveBrowsedPlaces } from '@/hooks/places/use-saved-places';
import { useRead, type Read } from '@/hooks/server/use-read';
import { ZOOM, boundsOf, cameraAround, clampZoom } from '@/lib/map/camera';
import { matchesFilters } from '@/lib/map/saved-places';
import { ZOOM_RANGE, type Camera } from '@/services/map';
import { useWhereabouts } from './use-origin';

export type MapFilters = Omit<PlaceFilters, 'q'>;

export interface PlaceMapState {
  camera: Camera;
  bounds: Bounds;
  places: Read<PlaceMap>;
  selectedPlace: Place | undefined;
  /** Places so close together that no zoom would part them. */
  selectedCluster: PlaceCluster | undefined;
  move(camera: Camera): void;
  jumpTo(camera: Camera, placeId?: string): void;
  selectPlace(place: Place): void;
  openCluster(cluster: PlaceCluster): void;
  deselect(): void;
  recenter(): Promise<void>;
}

/** Where the map looks, the places there, and which of them is selected. */
export function usePlaceMap(filters: MapFilters): PlaceMapState {
  const here = useWhereabouts();
  const { locate } = useLocation();
  const size = useWindowDimensions();
  const [camera, setCamera] = useState<Camera>({
    center: here,
    zoom: ZOOM.neighborhood,
  });
  const [selection, setSelection] = useState<{ placeId?: string; cluster?: PlaceCluster }>({});
  const bounds = boundsOf(camera, size);
  const bbox = [bounds.west, bounds.south, bounds.east, bounds.north]
    .map((edge) => edge.toFixed(5))
    .join();
  const places = useRead(
    placeSearchEndpoints.map,
    { query: { ...filters, bbox } },
    // A tab stays mounted, so this is what reloads it when the owner comes back.
    { keepPrevious: true, enabled: useIsFocused() },
  );
  const hasEveryPlace = places.data?.clusters.length === 0;
  useSaveBrowsedPlaces(
    { ...places, data: places.data?.items },
    (place) =>
      hasEveryPlace &&
      isInside(place.point, bounds) &&
      matchesFilters(place, { ...filters, q: '' }),
  );

  function jumpTo(target: Camera, placeId?: string): void {
    setCamera(target);
    setSelection({ placeId });
  }

  return {
    camera,
    bounds,
    places,
    selectedPlace: places.data?.items.find(({ id }) => id === selection.placeId),
    selectedCluster: selection.cluster,
    move: setCamera,
    jumpTo,
    selectPlace({ id, point }) {
      const wouldBeUnderCard = point.lat < camera.center.lat;
      jumpTo(wouldBeUnderCard ? { ...camera, center: point } : camera, id);
    },
    openCluster(cluster) {
      const { center, zoom } = cameraAround(cluster.bounds, size);
      if (zoom === ZOOM_RANGE.max) setSelection({ cluster });
      else jumpTo({ center, zoom: clampZoom(Math.max(zoom, camera.zoom + 1)) });
    },
    deselect: () => setSelection({}),
    async recenter() {
      jumpTo({ center: here, zoom: ZOOM.neighborhood });
      const fix = await locate();
      if (fix) setCamera({ center: fix, zoom: ZOOM.neighborhood });
    },
  };
}
