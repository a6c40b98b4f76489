import { allItems } from '@wagabout/api/testing/client';
import { markSuspended } from '@wagabout/api/testing/controls';
import { newOwner, newPartner, newStaff } from '@wagabout/api/testing/owners';
import { newTicket } from '@wagabout/api/testing/tickets';
import { field, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';

async function openSupport(owner) {
  const phone = await openAppAs(owner);
  await tapThrough('More', 'Support');
  return phone;
}

test('a sent message is listed, and the form is blank again', async () => {
  const owner = await newOwner();
  await openSupport(owner);

  await tap('Suggestion');
  await type('Message', 'Add dog beaches.');
  await tap('Send');

  await shown('Add dog beaches.');
  expect(await field('Message')).toHaveDisplayValue('');
  expect(await allItems(owner, '/tickets')).toMatchObject([{ category: 'suggestion' }]);
});

test('sending offline says so and keeps the message', async () => {
  const phone = await openSupport(await newOwner());
  await type('Message', 'Add dog beaches.');

  await phone.setOnline(false);
  await tap('Send');

  expect(await shown("You're offline — try again")).toBeOnTheScreen();
  expect(await field('Message')).toHaveDisplayValue('Add dog beaches.');
});

test('a reply appears while Support is open', async () => {
  const [owner, staff] = [await newOwner(), await newStaff()];
  const ticket = await newTicket(owner);
  const phone = await openSupport(owner);
  await shown(ticket.message);
  await phone.untilConnected();

  await staff.post(`/staff/tickets/${ticket.id}/reply`, { reply: 'Fixed now.' });

  expect(await shown('Fixed now.')).toBeOnTheScreen();
});

test('staff reply to a ticket', async () => {
  const owner = await newOwner();
  await newTicket(owner);
  await openAppAs(await newStaff());
  await tapThrough('More', 'Staff', 'Support tickets', 'Reply');
  await type('Your reply', 'Fixed now.');

  await tap('Send');

  await shown('No tickets are waiting.');
  expect(await allItems(owner, '/tickets')).toMatchObject([{ reply: 'Fixed now.' }]);
});

test('staff close an answered ticket', async () => {
  const [owner, staff] = [await newOwner(), await newStaff()];
  const { id } = await newTicket(owner);
  await staff.post(`/staff/tickets/${id}/reply`, { reply: 'Fixed now.' });
  await openAppAs(staff);

  await tapThrough('More', 'Staff', 'Support tickets', 'Answered', 'Close ticket');

  await shown('No answered tickets.');
  expect(await allItems(owner, '/tickets')).toMatchObject([{ status: 'closed' }]);
});

test('a partner is told that an appeal is not theirs to grant', async () => {
  const owner = await newOwner();
  await markSuspended(owner);
  await newTicket(owner);
  await openAppAs(await newPartner());

  await tapThrough('More', 'Staff', 'Support tickets');

  expect(
    await shown('Sam is suspended. Only Wagabout staff can reinstate them.'),
  ).toBeOnTheScreen();
});
