import { distanceKm } from '@wagabout/contract';
import { boundsOf, cameraAround, pointAt } from './camera';

const PHONE = { width: 390, height: 844 };

test('a point covers 7.3 m at zoom 13 and latitude 40, as on Mapbox', () => {
  const camera = { center: { lat: 40, lng: -100 }, zoom: 13 };

  expect(distanceKm(camera.center, pointAt(camera, 1, 0)) * 1000).toBeCloseTo(7.3, 1);
});

test('frames a whole view one zoom step farther out', () => {
  const view = boundsOf({ center: { lat: 61.2, lng: -149.9 }, zoom: 6 }, PHONE);

  expect(cameraAround(view, PHONE)).toEqual({
    center: { lat: expect.closeTo(61.2), lng: expect.closeTo(-149.9) },
    zoom: expect.closeTo(5),
  });
});
