import type { Point } from '@wagabout/contract';
import type { ComponentType, ReactElement } from 'react';

/** From the whole country down to one doorway. */
export const ZOOM_RANGE = { min: 1, max: 19 } as const;

/** The map is flat with north up. The world is 512 points wide at zoom 0, and doubles each step. */
export interface Camera {
  center: Point;
  zoom: number;
}

export interface MapMarker {
  id: string;
  point: Point;
  /** Drawn with its middle on the point. */
  view: ReactElement;
  isOnTop?: boolean;
}

export interface MapViewProps {
  /** The map goes to each new camera that it is handed. */
  camera: Camera;
  /** Told where the map has come to rest. A map without it holds still. */
  onMove?(camera: Camera): void;
  markers?: MapMarker[];
  /** How much of the bottom is covered. The map's credit stays above that. */
  bottomInset?: number;
  /** A tap that is not on a marker. */
  onPress?(): void;
  onLoadFailed?(): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
