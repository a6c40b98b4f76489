import { distanceKm, type GeocodeResult, type Place, type Point } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useBackButton } from '@/hooks/app/use-back-button';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useStack } from '@/hooks/app/use-stack';
import { usePlacesAroundOwner } from '@/hooks/places/use-saved-places';
import { ZOOM } from '@/lib/map/camera';
import { useWhereabouts } from './use-origin';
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
  isFiltered: boolean;
  search: string;
  anchor: ListAnchor;
  /** The map, and with it the list, has been moved away from the owner. */
  isAway: boolean;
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
  const here = useWhereabouts();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [search, setSearch] = useState('');
  const [area, setArea] = useState<GeocodeResult>();
  const [prefersList, setPrefersList] = useState(false);
  const [tilesFailed, setTilesFailed] = useState(false);
  const map = usePlaceMap(filters);
  const { center } = map.camera;
  const isAway = distanceKm(center, here) >= SAME_AREA_KM;
  const canShowMap = !tilesFailed && !map.places.error;
  const showsList = prefersList || search !== '' || !canShowMap;

  usePlacesAroundOwner({ keepFresh: true });

  // Tiles that failed for want of a network get another try when it is back.
  if (tilesFailed && !isOnline) setTilesFailed(false);

  function anchor(): ListAnchor {
    if (area && distanceKm(center, area.point) < SAME_AREA_KM) {
      return { point: area.point, heading: t('map.list.nearArea', { area: area.label }) };
    }
    return isAway
      ? { point: center, heading: t('map.list.nearCenter') }
      : { point: here, heading: t('map.list.nearYou') };
  }

  function endSearch(): void {
    Keyboard.dismiss();
    setSearch('');
  }

  useBackButton(search !== '', endSearch);

  return {
    map,
    filters,
    isFiltered: filters.category.length + filters.amenity.length > 0,
    search,
    anchor: anchor(),
    isAway,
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
