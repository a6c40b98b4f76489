import { setDatabaseDown } from '@wagabout/api/testing/controls';
import { newOwner } from '@wagabout/api/testing/owners';
import { field, shown, tap, tapThrough, type } from './support/gestures';
import { newPhone, openAppAs } from './support/phone';

const OUTAGE = 'Wagabout can’t be reached right now. Try again.';

test('an app opened while the database is down stays signed in, and can try again', async () => {
  const { token } = await newOwner();
  await setDatabaseDown(true);
  const phone = await newPhone({ token }).launch();
  await shown(OUTAGE);

  await setDatabaseDown(false);
  await tap('Try again');

  expect(await shown('Nearby')).toBeOnTheScreen();
  expect(phone.token).toBe(token);
});

test('saving while the database is down says so and keeps what was typed', async () => {
  await openAppAs(await newOwner());
  await tapThrough('More', 'My dogs', 'Golden Retriever');
  await type('Name', 'Waffles');

  await setDatabaseDown(true);
  await tap('Save');

  expect(await shown(OUTAGE)).toBeOnTheScreen();
  expect(await field('Name')).toHaveDisplayValue('Waffles');
});
