import { waitFor } from '@testing-library/react-native';
import { allItems } from '@wagabout/api/testing/client';
import { addParksAt } from '@wagabout/api/testing/controls';
import { newOwner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace, verifiedPlace } from '@wagabout/api/testing/places';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { newFlag } from '@wagabout/api/testing/safety';
import { field, isShown, shown, tap, tapThrough, type } from './support/gestures';
import { openMapAs } from './support/map';
import { openAppAs } from './support/phone';

async function openDetail(owner, place) {
  const phone = await openMapAs(owner);
  await tapThrough(`${place.name} · Park`, 'Details');
  await shown('Report wrong info');
  return phone;
}

async function openOwnPlace(fields) {
  const owner = await newOwner();
  const place = await newPlace(owner, fields);
  return { place, phone: await openDetail(owner, place) };
}

test('a suggested policy shows once staff accept it', async () => {
  const staff = await newStaff();
  const phone = await openDetail(await newOwner(), await verifiedPlace(staff, { policy: '' }));
  await shown('No pet policy listed yet');

  await tap('Suggest an edit');
  await type('Pet policy', 'Leashes on the trail.');
  await tapThrough('Waste bags', 'Save');
  await shown('Thanks! Our team will check your edit.');
  const [edit] = await allItems(staff, '/staff/suggested-edits');
  await staff.post(`/staff/suggested-edits/${edit.id}/accept`);
  await phone.leaveAndReturn();

  expect(await shown('Leashes on the trail.')).toBeOnTheScreen();
  expect(await shown('Waste bags')).toBeOnTheScreen();
});

test('Still accurate takes one tap, and is not offered again', async () => {
  await openOwnPlace();

  await tap('Still accurate');

  await shown('Confirmed just now');
  expect(isShown('Still accurate')).toBe(false);
});

test('a place says how far it is and which way', async () => {
  await openOwnPlace({ point: kmNorth(0.8) });

  expect(await shown('0.8 km north')).toBeOnTheScreen();
});

test('Directions opens the phone’s maps app', async () => {
  const { phone } = await openOwnPlace();

  await tap('Directions');

  await waitFor(() =>
    expect(phone.opened).toEqual(['https://maps.apple.com/?daddr=30.2672,-97.7431']),
  );
});

test('Directions opens the maps app with no network too', async () => {
  const { phone } = await openOwnPlace();
  await phone.setOnline(false);

  await tap('Directions');

  await waitFor(() => expect(phone.opened).toEqual([expect.stringContaining('30.2672,-97.7431')]));
});

test('an imported place credits its source', async () => {
  await addParksAt([AUSTIN], 'City of Austin');

  await openDetail(await newOwner(), { name: 'Dog park' });

  expect(await shown('Source: City of Austin')).toBeOnTheScreen();
});

test.each([
  [
    'staff that it is hidden',
    newStaff,
    'Owners reported this place, so it’s off the map until staff decide.',
  ],
  ['an owner that it is gone', newOwner, 'This place isn’t on the map anymore.'],
])('a place with three flags tells %s', async (_, newViewer, words) => {
  const place = await newPlace(await newOwner());
  for (let flags = 0; flags < 3; flags++) await newFlag(await newOwner(), 'place', place);

  await openAppAs(await newViewer(), { launchLink: `wagabout://p/${place.id}` });

  expect(await shown(words)).toBeOnTheScreen();
});

test('Share sends the name and the link', async () => {
  const { phone, place } = await openOwnPlace();

  await tap('Share');

  expect(phone.shared).toEqual([`${place.name}\n${place.shareUrl}`]);
});

test('Report wrong info asks what is wrong', async () => {
  await openOwnPlace();

  await tap('Report wrong info');

  expect(await shown('No longer allows dogs')).toBeOnTheScreen();
});

test('the author edits a place while it is pending', async () => {
  await openOwnPlace();

  await tap('Edit');
  await type('Pet policy', 'Closed on Mondays.');
  await tap('Save');

  expect(await shown('Closed on Mondays.')).toBeOnTheScreen();
});

test('correcting a name keeps the policy that a colleague has just changed', async () => {
  const colleague = await newStaff();
  const place = await verifiedPlace(colleague);
  await openDetail(await newStaff(), place);
  await tap('Edit');
  await type('Name', 'Cedar Run');

  await colleague.patch(`/places/${place.id}`, { policy: 'Closed on Mondays.' });
  await tap('Save');

  expect(await shown('Closed on Mondays.')).toBeOnTheScreen();
});

test.each([
  ['staff', true, newStaff],
  ['an owner', false, newOwner],
])('a verified place offers %s Edit: %s', async (_who, isOffered, newViewer) => {
  await openDetail(await newViewer(), await verifiedPlace(await newStaff()));

  expect(isShown('Edit')).toBe(isOffered);
});

test('Play date here starts an event at the place', async () => {
  const { place } = await openOwnPlace();

  await tap('Play date here');
  await field('Title');

  expect(await shown(place.name)).toBeOnTheScreen();
});

test('a shared link opens the place', async () => {
  const place = await newPlace(await newOwner());

  await openAppAs(await newOwner(), { launchLink: `wagabout://p/${place.id}` });

  expect(await shown(place.policy)).toBeOnTheScreen();
});

test('the flag that takes a place off the map also takes it off its sender’s screen', async () => {
  const place = await newPlace(await newOwner());
  for (let flags = 0; flags < 2; flags++) await newFlag(await newOwner(), 'place', place);
  await openDetail(await newOwner(), place);

  await tapThrough('Report wrong info', 'Closed for good', 'Send report');

  expect(await shown(/^This place isn’t on the map/)).toBeOnTheScreen();
});
