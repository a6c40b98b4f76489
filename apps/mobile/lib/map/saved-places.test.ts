import { range } from 'es-toolkit/math';
import { keepLatest } from './saved-places';

const places = (ids, savedAt) => ids.map((id) => ({ id, savedAt }));

test('keeps the newer copy of a place that is seen again', () => {
  expect(keepLatest(places([1], 20), places([1, 2], 10))).toEqual([
    { id: 1, savedAt: 20 },
    { id: 2, savedAt: 10 },
  ]);
});

test('drops the place seen longest ago once it holds 400', () => {
  const kept = keepLatest(places([0], 20), places(range(1, 401), 10));

  expect(kept.map(({ id }) => id)).toEqual(range(400));
});
