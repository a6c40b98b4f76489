import { distanceKm, type GeocodeResult, type Point } from '@wagabout/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDebounced } from '@/hooks/app/use-debounced';
import { messageOf } from '@/lib/api/api-error';
import { ZOOM } from '@/lib/map/camera';
import type { Camera } from '@/services/map';
import { useAddressSearch } from './use-address-search';
import { useOrigin } from './use-origin';

const SAME_POINT_KM = 0.001;

export interface PinnedAddress {
  address: string;
  /** Missing until an exact address is picked or the map is moved by hand. */
  point: Point | null | undefined;
  /** Where the map starts without a point. The owner's origin when left out. */
  near?: Point;
  onAddressChange(address: string): void;
  onPointChange(point: Point | null): void;
}

interface PinPicker {
  camera: Camera;
  results: GeocodeResult[];
  hint: string;
  type(text: string): void;
  pick(result: GeocodeResult): void;
  move(camera: Camera): void;
}

function isCenteredOn({ center }: Camera, point: Point): boolean {
  return distanceKm(center, point) < SAME_POINT_KM;
}

export function usePinPicker(pinned: PinnedAddress): PinPicker {
  const { address, point, near, onAddressChange, onPointChange } = pinned;
  const { t } = useTranslation();
  const origin = useOrigin();
  const [camera, setCamera] = useState<Camera>({
    center: point ?? near ?? origin,
    zoom: ZOOM.street,
  });
  const [step, setStep] = useState<'typing' | 'areaPicked' | 'idle'>('idle');
  const q = useDebounced(address.trim());
  const isSearching = step === 'typing' && q !== '';
  const search = useAddressSearch(isSearching ? q : '');

  // The form may set the point itself, and the pin must always be on it.
  if (point && !isCenteredOn(camera, point)) setCamera({ center: point, zoom: ZOOM.door });

  function hint(): string {
    if (isSearching && search.error) return messageOf(search.error);
    if (point) return t('map.picker.adjust');
    if (camera.zoom < ZOOM.neighborhood) return t('map.picker.zoomIn');
    const isUnknown = step === 'areaPicked' || (isSearching && search.data?.length === 0);
    return isUnknown ? t('map.picker.notExact') : t('map.picker.start');
  }

  return {
    camera,
    results: search.data ?? [],
    hint: hint(),
    type(text) {
      setStep('typing');
      onAddressChange(text);
    },
    pick(result) {
      const isDoor = result.precision === 'address';
      Keyboard.dismiss();
      if (isDoor) onAddressChange(result.label);
      onPointChange(isDoor ? result.point : null);
      setStep(isDoor ? 'idle' : 'areaPicked');
      setCamera({ center: result.point, zoom: isDoor ? ZOOM.door : ZOOM.street });
    },
    move(moved) {
      setCamera(moved);
      if (isCenteredOn(camera, moved.center)) return;
      // From high up the pin covers whole blocks, so it marks no door.
      onPointChange(moved.zoom < ZOOM.neighborhood ? null : moved.center);
    },
  };
}
