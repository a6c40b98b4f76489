import { distanceKm, type GeocodeResult, type Place, type Point } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { useSavedPlaces } from '@/hooks/places/use-saved-places';
import { ZOOM } from '@/lib/map/camera';
import { useOrigin } from './use-origin';
import { usePlaceMap, type MapFilters, type PlaceMapState } from './use-place-map';

export const NO_FILTERS: MapFilters = { category: [], amenity: [] };

const ZOOM_FOR = { address: ZOOM.street, postcode: ZOOM.neighborhood, city: ZOOM.town };

/** Until the map is moved this far from a point, the list still measures from that point. */
const SAME_AREA_KM = 2;

/** Where the list measures from, and the words for it. */
export interface ListAnchor {
  point: Point;
  heading: string;
}

interface MapScreenState {
  map: PlaceMapState;
  filters: MapFilters;
  search: string;
  anchor: ListAnchor;
  canShowMap: boolean;
  showsList: boolean;
  setFilters(filters: MapFilters): void;
  setSearch(text: string): void;
  toggleList(): void;
  goToArea(area: GeocodeResult): void;
  openPlace(place: Place): void;
  addPlace(): void;
  noteTilesFailed(): void;
  retryMap(): Promise<unknown>;
}

export function useMapScreen(): MapScreenState {
  const { t } = useTranslation();
  const stack = useStack();
  const { toast } = useOverlays();
  const isOnline = useIsOnline();
  const origin = useOrigin();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [search, setSearch] = useState('');
  const [area, setArea] = useState<GeocodeResult>();
  const [prefersList, setPrefersList] = useState(false);
  const [tilesFailed, setTilesFailed] = useState(false);
  const map = usePlaceMap(filters);
  const { center } = map.camera;
  const canShowMap = !tilesFailed && !map.places.error;
  const showsList = prefersList || search !== '' || !canShowMap;

  useSavedPlaces({ keepFresh: true });

  // Tiles that failed for want of a network get another try when it is back.
  if (tilesFailed && !isOnline) setTilesFailed(false);

  function anchor(): ListAnchor {
    const nearYou = { point: origin, heading: t('map.list.nearYou') };
    // The places saved for offline are those around the owner.
    if (!isOnline) return nearYou;
    if (area && distanceKm(center, area.point) < SAME_AREA_KM) {
      return { point: area.point, heading: t('map.list.nearArea', { area: area.label }) };
    }
    return distanceKm(center, origin) < SAME_AREA_KM
      ? nearYou
      : { point: center, heading: t('map.list.nearCenter') };
  }

  function endSearch(): void {
    Keyboard.dismiss();
    setSearch('');
  }

  return {
    map,
    filters,
    search,
    anchor: anchor(),
    canShowMap,
    showsList,
    setFilters(chosen) {
      map.deselect();
      setFilters(chosen);
    },
    setSearch,
    toggleList() {
      endSearch();
      setPrefersList(!showsList);
    },
    goToArea(picked) {
      endSearch();
      setArea(picked);
      map.jumpTo({ center: picked.point, zoom: ZOOM_FOR[picked.precision] });
    },
    openPlace({ id, point }) {
      if (prefersList || !canShowMap) return stack.navigate('PlaceDetail', { placeId: id });
      endSearch();
      map.jumpTo({ center: point, zoom: ZOOM.street }, id);
    },
    addPlace() {
      if (isOnline) stack.navigate('PlaceEditor', { near: center });
      else toast(t('common.errors.offline'));
    },
    noteTilesFailed: () => setTilesFailed(true),
    retryMap() {
      setTilesFailed(false);
      return map.places.refresh();
    },
  };
}
