import { clusterForView } from './clusters';

const WORLD = { west: -180, south: -85, east: 180, north: 85 };
const placeAt = (id, lat, lng) => ({ id, point: { lat, lng } });

test('adds up the server’s counts when its clusters are joined with a place', () => {
  const bounds = { west: -98, south: 30, east: -97, north: 31 };
  const clusters = [300, 40].map((count) => ({ point: { lat: 30.5, lng: -97.5 }, count, bounds }));

  const drawn = clusterForView({ items: [placeAt('a', 29.9, -97.5)], clusters }, WORLD, 3);

  expect(drawn).toMatchObject({
    items: [],
    clusters: [{ count: 341, bounds: { ...bounds, south: 29.9 } }],
  });
});

test('keeps places at one point together at the closest zoom', () => {
  const items = [placeAt('a', 30, -97), placeAt('b', 30, -97), placeAt('c', 30.001, -97)];

  expect(clusterForView({ items, clusters: [] }, WORLD, 19)).toMatchObject({
    items: [{ id: 'c' }],
    clusters: [{ count: 2 }],
  });
});

test('draws both sides of a view that lies over the date line', () => {
  const items = [placeAt('adak', 51.9, -176.6), placeAt('attu', 52.9, 173.2)];
  const view = { west: -190, south: 50, east: -170, north: 55 };

  expect(clusterForView({ items, clusters: [] }, view, 4).items).toHaveLength(2);
});
