import '@rnmapbox/maps/setup-jest';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Text, useColorScheme } from 'react-native';
import { createMapView } from './map';

const AUSTIN = { center: { lat: 30.27, lng: -97.74 }, zoom: 13 };
const DENVER = { center: { lat: 39.74, lng: -104.98 }, zoom: 15 };

const MapView = createMapView('pk.token');
const { updateCameraStop } = NativeModules.RNMBXCameraModule;

const native = (name) => screen.container.queryAll(({ type }) => type === name)[0];

/** Sends an event the way the native map does. */
const send = (type, payload = {}) =>
  fireEvent(native('RNMBXMapView'), 'mapChange', {
    nativeEvent: { type, payload: JSON.stringify(payload) },
  });

const passOver = ({ center, zoom }, isGestureActive = true) =>
  fireEvent(native('RNMBXMapView'), 'cameraChanged', {
    nativeEvent: {
      payload: JSON.stringify({
        properties: { center: [center.lng, center.lat], zoom },
        gestures: { isGestureActive },
      }),
    },
  });

const layOut = () =>
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 800 } } });

async function showMap(props) {
  await render(<MapView camera={AUSTIN} {...props} />);
  await layOut();
  updateCameraStop.mockClear();
}

jest.useFakeTimers();
// Mapbox addresses its native views by handle, which views under test do not have.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
// Both native modules have these events, but the library's own mock leaves them out.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

test('gives Mapbox its token', async () => {
  await showMap();

  expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.token');
});

test('turns Mapbox’s telemetry off', async () => {
  await showMap();

  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('draws a marker at its longitude and latitude', async () => {
  await showMap({ markers: [{ id: 'a', point: DENVER.center, view: <Text>Pin</Text> }] });

  expect(native('RNMBXMarkerView').props.coordinate).toEqual([-104.98, 39.74]);
  expect(screen.getByText('Pin')).toBeOnTheScreen();
});

test('uses the dark style in dark mode', async () => {
  jest.mocked(useColorScheme).mockReturnValueOnce('dark');

  await showMap();

  expect(native('RNMBXMapView').props.styleURL).toContain('mapbox/dark');
});

test('keeps the logo and attribution above what covers the map', async () => {
  await showMap({ bottomInset: 200 });

  expect(native('RNMBXMapView').props).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 208 },
    attributionEnabled: true,
    attributionPosition: { bottom: 208 },
  });
});

test.each([
  [true, jest.fn()],
  [false, undefined],
])('takes drags from a scrolling form only if it can move: %s', async (takesDrags, onMove) => {
  await showMap({ onMove });

  expect(native('RNMBXMapView').props).toMatchObject({
    scrollEnabled: takesDrags,
    requestDisallowInterceptTouchEvent: takesDrags,
  });
});

test('reports only where a pan comes to rest', async () => {
  const onMove = jest.fn();
  await showMap({ onMove });

  await passOver(AUSTIN);
  await passOver(DENVER);
  jest.runOnlyPendingTimers();

  expect(onMove.mock.calls).toEqual([[DENVER]]);
});

test('does not report a camera that it passes while starting', async () => {
  const onMove = jest.fn();
  await showMap({ onMove });

  await passOver({ center: { lat: 0, lng: 0 }, zoom: 0 }, false);
  jest.runOnlyPendingTimers();

  expect(onMove).not.toHaveBeenCalled();
});

test('does not move for the camera that it reported itself', async () => {
  const onMove = jest.fn();
  await showMap({ onMove });
  await passOver(DENVER);
  jest.runOnlyPendingTimers();

  await screen.rerender(<MapView camera={onMove.mock.lastCall[0]} onMove={onMove} />);

  expect(updateCameraStop).not.toHaveBeenCalled();
});

test('goes to a new camera', async () => {
  await showMap();

  await screen.rerender(<MapView camera={DENVER} />);

  const [, stop] = updateCameraStop.mock.lastCall;
  expect(JSON.parse(stop.centerCoordinate).geometry.coordinates).toEqual([-104.98, 39.74]);
  expect(stop.zoom).toBe(15);
});

test('starts at a camera that was handed over before the map was laid out', async () => {
  await render(<MapView camera={AUSTIN} />);
  await screen.rerender(<MapView camera={DENVER} />);

  await layOut();

  expect(native('RNMBXCamera').props.defaultStop.zoom).toBe(DENVER.zoom);
});

test.each([
  ['a map that does not load after an error has failed', ['MapLoadingError'], 1],
  ['a tile lost while the map loads is no failure', ['MapLoadingError', 'DidFinishLoadingMap'], 0],
  ['a tile lost later is no failure', ['DidFinishLoadingMap', 'MapLoadingError'], 0],
])('%s', async (_sentence, events, failures) => {
  const onLoadFailed = jest.fn();
  await showMap({ onLoadFailed });

  for (const event of events) await send(NativeModules.RNMBXModule.EventTypes[event]);
  jest.runOnlyPendingTimers();

  expect(onLoadFailed).toHaveBeenCalledTimes(failures);
});
