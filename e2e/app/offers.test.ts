import { allItems } from '@wagabout/api/testing/client';
import { newOffer } from '@wagabout/api/testing/offers';
import { newOwner, newPartner, newStaff } from '@wagabout/api/testing/owners';
import { shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

async function openStaffOffers(staff) {
  await openAppAs(staff);
  await tapThrough('More', 'Staff', 'Manage offers');
}

test('an owner copies an offer’s code', async () => {
  await newOffer(await newStaff(), { code: 'WAG20' });
  const phone = await openAppAs(await newOwner());

  await tapThrough('More', 'Offers', 'Copy code WAG20');

  expect(phone.clipboard).toBe('WAG20');
});

test('an owner opens an offer’s link', async () => {
  await newOffer(await newStaff(), { link: 'https://shop.example/wag' });
  const phone = await openAppAs(await newOwner());

  await tapThrough('More', 'Offers', 'View offer');

  expect(phone.opened).toEqual(['https://shop.example/wag']);
});

test('a partner publishes an offer, which owners then see', async () => {
  await openStaffOffers(await newPartner('Happy Tails'));

  await tap('New offer');
  await type('Title', 'Free nail trim');
  await type('Details', 'Saturdays at the shelter.');
  await tap('Save');

  await shown('Running');
  expect(await allItems(await newOwner(), '/offers')).toMatchObject([
    { title: 'Free nail trim', partnerName: 'Happy Tails', code: null, link: null },
  ]);
});

test('editing an offer’s title leaves the rest as it was', async () => {
  const staff = await newStaff();
  const offer = await newOffer(staff, { code: 'WAG20' });
  await openStaffOffers(staff);

  await tap(offer.title);
  await type('Title', '25% off harnesses');
  await tap('Save');

  await shown('25% off harnesses');
  expect(await allItems(staff, '/offers')).toEqual([{ ...offer, title: '25% off harnesses' }]);
});

test('staff delete an offer', async () => {
  const staff = await newStaff();
  const offer = await newOffer(staff);
  await openStaffOffers(staff);

  await tapThrough(offer.title, 'Delete offer', 'Delete');

  expect(await shown('Publish an offer for every owner to see.')).toBeOnTheScreen();
});
