import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { markSuspended } from '../testing/controls.ts';
import { activityOf } from '../testing/notifications.ts';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { newTicket } from '../testing/tickets.ts';

serverForTests();

const answer = (staff, { id }, reply = 'Fixed now.') =>
  staff.post(`/staff/tickets/${id}/reply`, { reply });
const close = (staff, { id }) => staff.post(`/staff/tickets/${id}/close`);

test('an owner lists their own tickets and no others', async () => {
  const owner = await newOwner();
  const { id } = await newTicket(owner);
  await newTicket(await newOwner());

  expect(await allItems(owner, '/tickets')).toMatchObject([{ id, status: 'open', reply: null }]);
});

test('a suspended owner writes to support and reads the reply', async () => {
  const owner = await newOwner();
  await markSuspended(owner);

  await answer(await newStaff(), await newTicket(owner), 'We will look again.');

  expect(await allItems(owner, '/tickets')).toMatchObject([
    { status: 'answered', reply: 'We will look again.' },
  ]);
});

test('a reply notifies the owner', async () => {
  const owner = await newOwner();
  const ticket = await newTicket(owner);

  await answer(await newPartner(), ticket, 'Fixed now.');

  expect(await activityOf(owner)).toMatchObject([
    { kind: 'support_reply', body: 'Fixed now.', subject: { type: 'ticket', id: ticket.id } },
  ]);
});

test('of two replies at once, the second is refused and the first is kept', async () => {
  const [owner, staff] = [await newOwner(), await newStaff()];
  const ticket = await newTicket(owner);

  const replies = await Promise.all([answer(staff, ticket, 'One'), answer(staff, ticket, 'Two')]);

  const [taken, refused] = replies.toSorted((one, other) => one.status - other.status);
  expect(refused.body.message).toBe('This ticket is already answered.');
  expect(await allItems(owner, '/tickets')).toEqual([taken.body]);
});

test('closing a ticket keeps its reply', async () => {
  const staff = await newStaff();
  const ticket = await newTicket(await newOwner());
  await answer(staff, ticket, 'Fixed now.');

  expect((await close(staff, ticket)).body).toMatchObject({
    status: 'closed',
    reply: 'Fixed now.',
  });
});

test('a closed ticket takes no reply', async () => {
  const staff = await newStaff();
  const ticket = await newTicket(await newOwner());
  await close(staff, ticket);

  expect((await answer(staff, ticket)).body.message).toBe('This ticket is already closed.');
});

test('the second to close a ticket is told that it is closed', async () => {
  const ticket = await newTicket(await newOwner());
  await close(await newStaff(), ticket);

  expect((await close(await newPartner(), ticket)).body.message).toBe(
    'This ticket is already closed.',
  );
});

test('staff list tickets by status', async () => {
  const [owner, staff] = [await newOwner({ displayName: 'Priya' }), await newStaff()];
  await close(staff, await newTicket(owner));
  const { id } = await newTicket(owner);

  expect(await allItems(staff, '/staff/tickets?status=open')).toMatchObject([
    { id, ownerName: 'Priya' },
  ]);
});

test.each([
  ['Write your message.', { category: 'issue', message: ' ' }],
  ['Use 2000 characters or fewer.', { category: 'issue', message: 'x'.repeat(2001) }],
  ['Choose a category.', { category: 'rant', message: 'Hello' }],
])('refuses a ticket with “%s”', async (message, fields) => {
  const reply = await (await newOwner()).post('/tickets', fields);

  expect(reply).toMatchObject({ status: 422, body: { message } });
});

test('answering and closing are in the record of staff actions', async () => {
  const staff = await newStaff();
  const ticket = await newTicket(await newOwner({ displayName: 'Priya' }));
  await answer(staff, ticket);
  await close(staff, ticket);

  expect(await allItems(staff, '/staff/actions')).toMatchObject([
    { kind: 'ticket_closed', ownerName: 'Priya' },
    { kind: 'ticket_answered', ownerName: 'Priya' },
  ]);
});
