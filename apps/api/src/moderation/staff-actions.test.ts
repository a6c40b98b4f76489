import { expect, test } from 'vitest';
import { bodyOf } from '../testing/client.ts';
import { setServerTime } from '../testing/controls.ts';
import { newEvent, newGuest, newOfficialEvent } from '../testing/events.ts';
import {
  dismiss,
  flagged,
  reinstate,
  removePlace,
  staffRecord,
  suspend,
  uphold,
} from '../testing/moderation.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newSuggestedEdit, verifiedPlace } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';
import { tablesHolding } from '../testing/stored.ts';

const server = serverForTests();

const kindsInOrder = async (staff) => (await staffRecord(staff)).map(({ kind }) => kind).reverse();

test('records who removed what, when and why', async () => {
  await setServerTime('2030-03-01T15:00:00Z');
  const dog = await flagged('dog', (await newOwner()).dog);

  await uphold(await newPartner('Paws United'), 'dog', dog, { reason: 'Not a dog' });

  expect(await staffRecord(await newStaff())).toMatchObject([
    {
      kind: 'dog_removed',
      actorName: 'Dana',
      partnerName: 'Paws United',
      title: 'Biscuit',
      ownerName: 'Sam',
      reason: 'Not a dog',
      createdAt: expect.stringMatching(/^2030-03-01T15:/),
    },
  ]);
});

test('records each thing that staff do to a place', async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];
  const place = await verifiedPlace(staff);
  await staff.patch(`/places/${place.id}`, { name: 'Cedar Run' });
  for (const verdict of ['accept', 'decline']) {
    const edit = await newSuggestedEdit(sam, place, { policy: `Please ${verdict}.` });
    await staff.post(`/staff/suggested-edits/${edit.id}/${verdict}`);
  }
  await dismiss(await newPartner(), 'place', await flagged('place', place));
  await removePlace(staff, place, { status: 'verified' });

  expect(await kindsInOrder(staff)).toEqual([
    'place_verified',
    'place_edited',
    'edit_accepted',
    'edit_declined',
    'flags_dismissed',
    'place_removed',
  ]);
});

test('records operator staff changing another organization’s event and page', async () => {
  const [dana, staff] = [await newPartner(), await newStaff()];
  const event = await newOfficialEvent(dana);
  const guest = await newGuest(event);

  await staff.patch(`/events/${event.id}`, { capacity: 30 });
  await staff.post(`/events/${event.id}/announcements`, { text: 'Rain is due.' });
  await staff.delete(`/events/${event.id}/guests/${guest.id}`);
  await staff.post(`/events/${event.id}/cancel`);
  await staff.patch(`/staff/partners/${dana.partnerId}`, { description: 'We rehome dogs.' });

  expect(await kindsInOrder(staff)).toEqual([
    'event_published',
    'event_edited',
    'event_announced',
    'guests_changed',
    'event_cancelled',
    'partner_edited',
  ]);
});

test('records nothing that staff do as owners', async () => {
  const staff = await newStaff();
  const playDate = await newEvent(staff);
  await staff.post(`/events/${playDate.id}/cancel`);

  expect(await staffRecord(staff)).toEqual([]);
});

test('keeps neither the id nor the name of an owner who deletes their account', async () => {
  const [owner, staff] = [await newOwner({ displayName: 'Zebulon' }), await newStaff()];
  const event = await flagged('event', await newEvent(owner));
  await uphold(staff, 'event', event, { reason: 'Zebulon, this is an ad.' });
  await dismiss(staff, 'user', await flagged('user', owner));
  await suspend(staff, owner, 'Zebulon did it again.');
  await reinstate(staff, owner);

  bodyOf(await owner.delete('/me'));

  expect(await tablesHolding(server, 'Zebulon')).toEqual([]);
  expect(await tablesHolding(server, owner.id)).toEqual([]);
  expect(await staffRecord(staff)).toHaveLength(4);
});

test('keeps an action under its organization when the actor deletes their account', async () => {
  const dana = await newPartner('Paws United');
  await verifiedPlace(dana);

  await dana.delete('/me');

  expect(await staffRecord(await newStaff())).toMatchObject([
    { actorName: null, partnerName: 'Paws United', title: 'Cedar Creek Dog Run' },
  ]);
});
