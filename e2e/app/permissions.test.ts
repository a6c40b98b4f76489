import { waitFor } from '@testing-library/react-native';
import { neighbor } from '@wagabout/api/testing/nearby';
import { newOwner } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { expectAccount } from './support/account';
import { addPhoto, expectGone, shown, tap, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';

const BANNER = 'Showing your approximate location';

test('coming back to the app in another town shows the dogs there', async () => {
  await neighbor(100, 'Pepper');
  const phone = await openAppAs(await newOwner());
  await shown(/^No dogs near you yet/);

  phone.position = kmNorth(100);
  await phone.leaveAndReturn();

  expect(await shown('Pepper')).toBeOnTheScreen();
});

test.each([
  ['location denied', { locationPermission: 'denied' }],
  ['no fix', { position: null }],
])('with %s the app goes on from home, under a banner', async (_cause, fields) => {
  const owner = await newOwner();
  await owner.put('/me/location', kmNorth(100));
  await neighbor(3, 'Pepper');

  await openAppAs(owner, fields);

  expect(await shown('Pepper')).toBeOnTheScreen();
  expect(await shown(BANNER)).toBeOnTheScreen();
  await expectAccount(owner, { lastPoint: null, origin: AUSTIN });
});

test('"Turn on" asks an owner who has not been asked', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner, {
    locationPermission: 'undetermined',
    position: kmNorth(5),
  });

  await tap('Turn on');

  await expectAccount(owner, { origin: kmNorth(5) });
  expect(phone.opened).toEqual([]);
});

test('"Turn on" opens Settings after a refusal, and allowing it there is noticed', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner, { locationPermission: 'denied', position: kmNorth(5) });
  await tap('Turn on');
  await waitFor(() => expect(phone.opened).toEqual(['Settings']));

  phone.locationPermission = 'granted';
  await phone.leaveAndReturn();

  await expectGone(BANNER);
  await expectAccount(owner, { origin: kmNorth(5) });
});

test.each([
  ['Take a photo', 'Wagabout can’t use the camera'],
  ['Choose from library', 'Wagabout can’t see your photos'],
])('"%s" explains a refusal, links to Settings, and works after it', async (source, problem) => {
  const phone = await openAppAs(await newOwner({ dog: null }));
  phone.services.photos.pick.mockResolvedValueOnce('denied');

  await tapThrough('Add photo', source);
  await shown(problem);
  await tap('Open Settings');
  await waitFor(() => expect(phone.opened).toEqual(['Settings']));

  await phone.leaveAndReturn();
  await addPhoto();
  expect(await shown('Photo 1')).toBeOnTheScreen();
});
