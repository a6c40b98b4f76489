import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { clampZoom, pointAt, toPixel, type Size } from '@/lib/map/camera';
import type { MapViewProps } from '@/services/map';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, space } from '@/theme/tokens';
import { DrawnTown } from './DrawnTown';

const TAP_SLOP = 4;
const WHEEL_PER_ZOOM = 300;
const MARKER_ROOM = 96;

interface Drag {
  startX: number;
  startY: number;
  right: number;
  down: number;
}

/** Plays Mapbox where it cannot run. A drag pans it, and the wheel or its two buttons zoom it. */
export function StandInMap(props: MapViewProps): ReactNode {
  const { camera, onMove, markers = [], bottomInset = 0, onPress } = props;
  const backgroundColor = usePalette().card;
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [drag, setDrag] = useState<Drag | null>(null);
  const shown = drag ? { ...camera, center: pointAt(camera, -drag.right, -drag.down) } : camera;
  const middle = toPixel(shown.center, shown.zoom);

  const zoomBy = (steps: number): void =>
    onMove?.({ ...camera, zoom: clampZoom(camera.zoom + steps) });

  const gestures = onMove && {
    onWheel: ({ deltaY }: WheelEvent) => zoomBy(-deltaY / WHEEL_PER_ZOOM),
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
      setDrag({ startX: pageX, startY: pageY, right: 0, down: 0 }),
    onResponderMove: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
      setDrag(drag && { ...drag, right: pageX - drag.startX, down: pageY - drag.startY }),
    onResponderTerminate: () => setDrag(null),
    onResponderRelease(): void {
      setDrag(null);
      if (drag && Math.hypot(drag.right, drag.down) > TAP_SLOP) onMove(shown);
      else onPress?.();
    },
  };

  return (
    <View
      testID="map"
      style={[styles.map, onMove && DRAGGABLE]}
      // A screen that lies under another is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      {...gestures}
    >
      <View style={StyleSheet.absoluteFill}>
        <DrawnTown camera={shown} width={size.width} height={size.height} />
      </View>
      {markers.map(({ id, point, view, isOnTop }) => {
        const { x, y } = toPixel(point, shown.zoom);
        const [left, top] = [x - middle.x + size.width / 2, y - middle.y + size.height / 2];
        if (left < 0 || top < 0 || left > size.width || top > size.height) return null;
        return (
          <View key={id} style={[styles.marker, { left, top, zIndex: isOnTop ? 1 : 0 }]}>
            {view}
          </View>
        );
      })}
      {onMove && (
        <View style={[styles.zoom, { backgroundColor, bottom: bottomInset + space.sm }]}>
          <Tappable aria-label="Zoom out" onPress={() => zoomBy(-1)} style={styles.step}>
            <Icon name="remove" size={16} />
          </Tappable>
          <Tappable aria-label="Zoom in" onPress={() => zoomBy(1)} style={styles.step}>
            <Icon name="add" size={16} />
          </Tappable>
        </View>
      )}
    </View>
  );
}

/** Styles that only a browser has. */
const DRAGGABLE: object = { cursor: 'grab', touchAction: 'none', userSelect: 'none' };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: {
    position: 'absolute',
    width: MARKER_ROOM,
    height: MARKER_ROOM,
    margin: -MARKER_ROOM / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  zoom: {
    position: 'absolute',
    left: space.sm,
    zIndex: 2,
    flexDirection: 'row',
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
  step: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
