import Mapbox, { type MapState } from '@rnmapbox/maps';
import type { Point } from '@wagabout/contract';
import { once } from 'es-toolkit/function/once';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '@/theme/tokens';
import { ZOOM_RANGE, type Camera, type MapView, type MapViewProps } from '../map';
import { useLoadWatch } from './use-load-watch';

const GLIDE_MS = 400;
const REST_MS = 150;
const LOGO_WIDTH = 88;

/** Android builds a whole map to do this, so it waits for ours rather than slow every start. */
const turnOffTelemetry = once(() => Mapbox.setTelemetryEnabled(false));

function toPosition({ lat, lng }: Point): [number, number] {
  return [lng, lat];
}

function toStop({ center, zoom }: Camera): Mapbox.CameraStop {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom };
}

function MapboxMap(props: MapViewProps): ReactNode {
  const { camera, onMove, markers = [], bottomInset = 0, onPress, onLoadFailed } = props;
  const isDark = useColorScheme() === 'dark';
  const animationDuration = useReducedMotion() ? 0 : GLIDE_MS;
  const load = useLoadWatch(onLoadFailed);
  const nativeCamera = useRef<Mapbox.Camera>(null);
  const shown = useRef(camera);
  // While it starts, the map may pass through cameras that nobody chose.
  const isStarting = useRef(true);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMovable = onMove !== undefined;
  const bottom = bottomInset + space.sm;

  useEffect(() => {
    // A camera that the map itself reported would pull it back from under the finger.
    if (camera === shown.current) return;
    shown.current = camera;
    clearTimeout(restTimer.current);
    nativeCamera.current?.setCamera({
      ...toStop(camera),
      animationMode: 'easeTo',
      animationDuration,
    });
  }, [camera, animationDuration]);

  useEffect(() => {
    turnOffTelemetry();
    return () => clearTimeout(restTimer.current);
  }, []);

  function finishStarting(): void {
    isStarting.current = false;
    load.noteLoaded();
  }

  // Mapbox's own idle event waits for every tile, which takes long on a weak signal.
  function reportOnceAtRest({ properties: { center, zoom }, gestures }: MapState): void {
    if (gestures.isGestureActive) isStarting.current = false;
    if (isStarting.current) return;
    const [lng = 0, lat = 0] = center;
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      shown.current = { center: { lat, lng }, zoom };
      onMove?.(shown.current);
    }, REST_MS);
  }

  return (
    <Mapbox.MapView
      style={styles.map}
      styleURL={isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Street}
      projection="mercator"
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, left: space.sm + LOGO_WIDTH }}
      // On Android a surface ignores rounded corners, and a scrolling form would take the drag.
      surfaceView={false}
      requestDisallowInterceptTouchEvent={isMovable}
      onDidFinishLoadingMap={finishStarting}
      onCameraChanged={reportOnceAtRest}
      onPress={() => onPress?.()}
      onMapLoadingError={load.noteError}
    >
      <Mapbox.Camera
        ref={nativeCamera}
        defaultSettings={toStop(camera)}
        minZoomLevel={ZOOM_RANGE.min}
        maxZoomLevel={ZOOM_RANGE.max}
      />
      {markers.map(({ id, point, view, isOnTop }) => (
        <Mapbox.MarkerView
          key={id}
          coordinate={toPosition(point)}
          isSelected={isOnTop}
          allowOverlap
        >
          {view}
        </Mapbox.MarkerView>
      ))}
    </Mapbox.MapView>
  );
}

export function createMapView(accessToken: string): MapView {
  void Mapbox.setAccessToken(accessToken);
  return MapboxMap;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
