import { expect, test } from 'vitest';
import { newOwner } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { kmNorth } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const directionsTo = ({ point, name }) => `/directions?${new URLSearchParams({ ...point, name })}`;

test('gives the distance to a place', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner, { point: kmNorth(3) });

  const { body } = await owner.get(directionsTo(place));

  expect(body).toMatchObject({ distanceKm: expect.closeTo(3), heading: 'N' });
});

test('gives a heading and a link for each platform’s maps app', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner, {
    name: 'Bark & Brew (South)',
    point: { lat: 30.2, lng: -97.8 },
  });

  const { body } = await owner.get(directionsTo(place));

  expect(body).toMatchObject({
    heading: 'SW',
    links: {
      ios: 'https://maps.apple.com/?daddr=30.2,-97.8',
      android: 'geo:30.2,-97.8?q=30.2,-97.8(Bark%20%26%20Brew%20South)',
    },
  });
});
