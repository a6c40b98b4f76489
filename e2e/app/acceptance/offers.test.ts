import { newOffer } from '@wagabout/api/testing/offers';
import { newOwner, newStaff } from '@wagabout/api/testing/owners';
import { hoursFromNow } from '@wagabout/api/testing/times';
import { isShown, shown, tapThrough } from '../support/gestures';
import { openAppAs } from '../support/phone';

test('check 11: an offer that ended yesterday is not listed', async () => {
  const staff = await newStaff();
  await newOffer(staff, { title: 'Free bandana', endsAt: hoursFromNow(-24) });
  await newOffer(staff, { title: '20% off harnesses' });
  await openAppAs(await newOwner());

  await tapThrough('More', 'Offers');

  expect(await shown('20% off harnesses')).toBeOnTheScreen();
  expect(isShown('Free bandana')).toBe(false);
});
