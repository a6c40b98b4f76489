import { screen } from '@testing-library/react-native';
import { chatWith } from '@wagabout/api/testing/chat';
import { newOfficialEvent } from '@wagabout/api/testing/events';
import { flagged, removePlace, suspend } from '@wagabout/api/testing/moderation';
import { activityOf } from '@wagabout/api/testing/notifications';
import { newOwner, newPartner, newStaff } from '@wagabout/api/testing/owners';
import { newPlace, verifiedPlace } from '@wagabout/api/testing/places';
import { newFlag } from '@wagabout/api/testing/safety';
import { newTicket } from '@wagabout/api/testing/tickets';
import { expectGone, isShown, setSwitch, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

async function openStaff(staff, ...path) {
  await openAppAs(staff);
  await tapThrough('More', 'Staff', ...path);
}

test('an owner has no Staff row', async () => {
  await openAppAs(await newOwner());

  await tap('More');

  await shown('My dogs');
  expect(isShown('Staff')).toBe(false);
});

test('the Staff row counts what is waiting', async () => {
  const sam = await newOwner();
  await Promise.all([newPlace(sam), flagged('dog', sam.dog), newTicket(sam)]);
  await openAppAs(await newPartner());

  await tap('More');

  await shown('3');
  expect(screen.getByRole('button', { name: /Staff/ })).toHaveTextContent(/Staff3/);
});

test('a partner is offered neither suspended owners nor the record', async () => {
  await openStaff(await newPartner());

  await shown('Official events');
  expect(['Suspended owners', 'Staff actions'].filter(isShown)).toEqual([]);
});

test('an owner suggests a policy, and staff accept it in one tap', async () => {
  const [sam, staff] = [await newOwner(), await newStaff()];
  const place = await verifiedPlace(staff, { policy: 'Leashes on.' });
  await openAppAs(sam, { launchLink: `wagabout://p/${place.id}` });
  await tap('Suggest an edit');
  await type('Pet policy', 'Off leash before 9 AM.');
  await tap('Save');
  await shown('Thanks! Our team will check your edit.');
  await screen.unmount();

  await openStaff(staff, 'Moderation', 'Edits (1)');
  await shown('Leashes on.');
  await shown('Off leash before 9 AM.');
  await tap('Accept');

  await shown('No suggested edits');
  expect((await sam.get(`/places/${place.id}`)).body.policy).toBe('Off leash before 9 AM.');
});

test('removing a pending place needs a reason, which its author is told', async () => {
  const sam = await newOwner();
  await newPlace(sam);
  await openStaff(await newPartner(), 'Moderation', 'Remove', 'Remove place');
  await shown('Give a reason.');

  await type('Reason', 'This is a private yard.');
  await tap('Remove place');

  await shown('No places to verify');
  expect(await activityOf(sam)).toMatchObject([{ body: 'This is a private yard.' }]);
});

test('staff remove a verified place from its own screen', async () => {
  const staff = await newStaff();
  const place = await verifiedPlace(staff);
  await openAppAs(staff, { launchLink: `wagabout://p/${place.id}` });

  await tap('Remove place');
  await type('Reason', 'Closed for good.');
  await tap('Remove place');

  expect(await shown('Removed')).toBeOnTheScreen();
});

test('staff who come second are told so, and the item leaves their queue', async () => {
  const place = await newPlace(await newOwner());
  await openStaff(await newStaff(), 'Moderation');
  await shown(place.name);
  await removePlace(await newPartner(), place);

  await tap('Verify');

  expect(await shown('This place is already removed.')).toBeOnTheScreen();
  expect(await shown('No places to verify')).toBeOnTheScreen();
});

test('staff see a flagged dog with the reason, and remove it', async () => {
  const sam = await newOwner({ dog: { bio: 'Puppies for sale' } });
  await flagged('dog', sam.dog, { reason: 'This is an ad' });
  await openStaff(await newStaff(), 'Moderation', 'Flagged (1)');
  await shown('Puppies for sale');
  await shown('This is an ad');

  await tap('Remove');
  await type('Reason', 'No selling, please.');
  await tap('Remove dog');

  await shown('Nothing is flagged');
  expect((await sam.get('/me/dogs')).body.items).toEqual([]);
});

test('a partner can dismiss a flag on another charity’s event, and cannot remove it', async () => {
  await flagged('event', await newOfficialEvent(await newPartner('Paws United')));
  await openStaff(await newPartner(), 'Moderation', 'Flagged (1)');
  await shown('Event posted by Paws United');
  expect(isShown('Remove')).toBe(false);

  await tap('Dismiss');
  await shown('Dismiss this flag?');
  await tap('Dismiss');

  expect(await shown('Nothing is flagged')).toBeOnTheScreen();
});

test('a flag on Wagabout’s own event leads its staff to the event, and to no ruling', async () => {
  const staff = await newStaff();
  await flagged('event', await newOfficialEvent(staff), { reason: 'The park is shut' });
  await openStaff(staff, 'Moderation', 'Flagged (1)');

  expect(await shown('Edit or cancel the event')).toBeOnTheScreen();
  expect(['Dismiss', 'Remove'].filter(isShown)).toEqual([]);
});

test('Moderation opens on the first queue that has work', async () => {
  await flagged('dog', (await newOwner()).dog, { reason: 'This is an ad' });
  await openStaff(await newStaff());
  await shown('1');

  await tap('Moderation');

  expect(await shown('This is an ad')).toBeOnTheScreen();
});

test('operator staff read reported messages and suspend their sender', async () => {
  const [sam, priya] = [await newOwner(), await newOwner({ displayName: 'Priya' })];
  const chat = await chatWith(sam, priya, 'Send me your card number');
  await newFlag(priya, 'user', sam, { conversationId: chat.id });
  await openStaff(await newStaff(), 'Moderation', 'Flagged (1)', 'Read 1 reported message');
  await shown('Send me your card number');

  await tap('Warn or suspend');
  await type('Reason', 'Asking for card numbers');
  await setSwitch('Suspend Sam', true);
  await tap('Suspend owner');

  await shown('Sam is suspended');
  expect((await sam.get('/me')).body.suspensionReason).toBe('Asking for card numbers');
});

test('operator staff suspend an owner from their dog’s profile', async () => {
  const sam = await newOwner();
  await openAppAs(await newStaff());

  await tapThrough('Biscuit', 'More actions', 'Suspend Sam');
  await type('Reason', 'Selling puppies');
  await tap('Suspend owner');

  await shown('Sam is suspended');
  expect((await sam.get('/me')).body.suspensionReason).toBe('Selling puppies');
});

test('operator staff reinstate an owner, and the record says who did', async () => {
  const staff = await newStaff();
  await suspend(staff, await newOwner());
  await openStaff(staff, 'Suspended owners', 'Reinstate');

  await shown('Reinstate Sam?');
  await tap('Reinstate');
  await shown('Nobody is suspended');
  await tapThrough('Back', 'Staff actions');

  expect(await shown('Reinstated an owner')).toBeOnTheScreen();
  expect(await shown(/^Morgan · Wagabout · \d/)).toBeOnTheScreen();
});

test('a flagged event that staff have corrected is corrected in the queue', async () => {
  const staff = await newStaff();
  await flagged('event', await newOfficialEvent(staff));
  await openStaff(staff, 'Moderation', 'Flagged (1)', 'Edit or cancel the event', 'Edit event');
  await type('Title', 'Adoption day');

  await tap('Save');
  await expectGone('Save');
  await tap('Back');

  await shown('Edit or cancel the event');
  expect(await shown('Adoption day')).toBeOnTheScreen();
});

test('suspending an owner from their chat closes it to replies', async () => {
  const [staff, sam] = [await newStaff(), await newOwner()];
  await chatWith(staff, sam);
  await openAppAs(staff);
  await tapThrough('Inbox', 'Sam', 'More actions', 'Suspend Sam');
  await type('Reason', 'Selling puppies');

  await tap('Suspend owner');

  expect(await shown('You can’t reply to this chat.')).toBeOnTheScreen();
});
