import { expect, test } from 'vitest';
import { newOwner, newPartner, newStaff } from '../testing/owners.ts';
import { newPhoto } from '../testing/photos.ts';
import { serverForTests } from '../testing/server.ts';

serverForTests();

const edit = (caller, { partnerId }, changes) =>
  caller.patch(`/staff/partners/${partnerId}`, changes);

test('owners see the page that a partner’s staff wrote', async () => {
  const partner = await newPartner();
  const page = {
    name: 'Hill Country Dogs',
    description: 'Foster-based rescue.',
    logoKey: await newPhoto(partner),
  };

  await edit(partner, partner, { ...page, website: 'rescue.example' });

  const reply = await (await newOwner()).get(`/partners/${partner.partnerId}`);
  expect(reply.body).toMatchObject({ ...page, website: 'https://rescue.example/', canEdit: false });
});

test.each([
  ['a colleague', 200, () => newPartner('Hill Country Rescue')],
  ['operator staff', 200, () => newStaff()],
  ['another charity', 403, () => newPartner('Gulf Coast Paws')],
  ['an owner', 403, () => newOwner()],
])('saving the page with its present logo as %s gives %i', async (_, status, newCaller) => {
  const partner = await newPartner('Hill Country Rescue');
  const { body: page } = await edit(partner, partner, { logoKey: await newPhoto(partner) });

  expect((await edit(await newCaller(), partner, page)).status).toBe(status);
});

test.each(['gulf coast paws', 'WAGABOUT'])('a charity cannot take the name %s', async (name) => {
  await newPartner('Gulf Coast Paws');
  const partner = await newPartner('Hill Country Rescue');

  expect((await edit(partner, partner, { name })).body.fields).toEqual({
    name: 'Another organization has this name.',
  });
});

test('Wagabout keeps its name', async () => {
  const staff = await newStaff();

  expect((await edit(staff, staff, { name: 'Woof' })).body.fields).toHaveProperty('name');
});

test('refuses a logo that someone else uploaded', async () => {
  const partner = await newPartner();

  const reply = await edit(partner, partner, { logoKey: await newPhoto(await newOwner()) });

  expect(reply.body.fields).toHaveProperty('logoKey');
});
