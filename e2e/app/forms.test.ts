import { allItems } from '@wagabout/api/testing/client';
import { newOwner } from '@wagabout/api/testing/owners';
import { newPlace } from '@wagabout/api/testing/places';
import { expectGone, field, shown, tap, tapThrough, type } from './support/gestures';
import { openMapAs } from './support/map';
import { interceptRequests, loseConnection, restoreNetwork } from './support/network';
import { fillInDog } from './support/onboarding';
import { openAppAs } from './support/phone';
import { expectStored, storedOn } from './support/storage';

const NEW_DOG = ['More', 'My dogs', 'Add a dog'];
const OWN_DOG = ['More', 'My dogs', 'Golden Retriever'];
const RESTORED = 'Picked up where you left off';

const dogsOf = (owner) => allItems(owner, '/me/dogs');

async function startOnPepper(owner) {
  const phone = await openAppAs(owner);
  await tapThrough(...NEW_DOG);
  await fillInDog();
  return phone;
}

async function reopen(phone, path = NEW_DOG) {
  await phone.restart();
  await tapThrough(...path);
}

async function save() {
  await tap('Save');
  await expectGone('Save');
}

async function saveAndLoseTheReply() {
  interceptRequests(({ method, send }) =>
    method === 'POST' ? send().then(loseConnection) : send(),
  );
  await tap('Save');
  await shown('Wagabout can’t be reached right now. Try again.');
  restoreNetwork();
}

test('a form that was open when the app was killed comes back whole', async () => {
  const owner = await newOwner();
  await reopen(await startOnPepper(owner));

  await shown(RESTORED);
  await save();

  expect((await dogsOf(owner))[1]).toMatchObject({ name: 'Pepper', size: 'small' });
});

test('a saved form leaves no draft', async () => {
  const phone = await startOnPepper(await newOwner());
  await save();

  await reopen(phone);

  expect(await field('Name')).toHaveDisplayValue('');
});

test('a restored draft can be discarded', async () => {
  const phone = await startOnPepper(await newOwner());
  await reopen(phone);

  await tapThrough('Close', 'Discard');

  await expectGone('Save');
  expect(storedOn(phone)).not.toContain('Pepper');
});

test('what a form filled in by itself is no draft once the form is closed', async () => {
  const owner = await newOwner();
  const place = await newPlace(owner);
  const phone = await openMapAs(owner);
  await tapThrough(`${place.name} · Park`, 'Details', 'Play date here');
  await expectStored(phone, '"venue"');

  await tap('Close');

  expect(storedOn(phone)).not.toContain('"venue"');
});

test('a draft does not undo what another phone changed in the meantime', async () => {
  const owner = await newOwner();
  const phone = await openAppAs(owner);
  await tapThrough(...OWN_DOG);
  await type('Bio', 'Loves puddles.');
  await owner.patch(`/dogs/${owner.dog.id}`, { breed: 'Beagle' });

  await reopen(phone, ['More', 'My dogs', 'Beagle']);
  await save();

  expect(await dogsOf(owner)).toMatchObject([{ breed: 'Beagle', bio: 'Loves puddles.' }]);
});

test('an upload that was cut short does not hold up the restored form', async () => {
  const owner = await newOwner();
  const phone = await startOnPepper(owner);
  phone.services.photos.upload.mockReturnValueOnce(new Promise(() => {}));
  await tapThrough('Add photo', 'Choose from library');
  await expectStored(phone, 'not-uploaded');

  await reopen(phone);
  await save();

  expect((await dogsOf(owner))[1].photoKeys).toHaveLength(1);
});

test('saving again after a lost reply adds one dog', async () => {
  const owner = await newOwner();
  await startOnPepper(owner);
  await saveAndLoseTheReply();

  await save();

  expect(await dogsOf(owner)).toMatchObject([{ name: 'Biscuit' }, { name: 'Pepper' }]);
});

test('a change made after a lost reply is not dropped in silence', async () => {
  await startOnPepper(await newOwner());
  await saveAndLoseTheReply();

  await type('Name', 'Salt');
  await tap('Save');

  expect(await shown(/^Your first try went through after all/)).toBeOnTheScreen();
});

test('the list shows a dog whose reply was lost', async () => {
  await startOnPepper(await newOwner());
  await saveAndLoseTheReply();

  await tapThrough('Close', 'Discard');

  expect(await shown('Pepper')).toBeOnTheScreen();
});
