import { newOwner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { isShown, shown, tap, tapThrough } from '../support/gestures';
import { openAppAs } from '../support/phone';

test('check 10: staff tap Verify, and the place is verified and loses its tag', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);
  const phone = await openAppAs(await newStaff());
  await tapThrough('More', 'Staff', 'Moderation', place.name);
  await shown('Community added');
  await tap('Back');

  await tap('Verify');

  await shown('No places to verify');
  expect((await owner.get(`/places/${place.id}`)).body.status).toBe('verified');
  await phone.openLink(`wagabout://p/${place.id}`);
  await shown('Verified');
  expect(isShown('Community added')).toBe(false);
});
