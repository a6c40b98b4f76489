import { waitFor } from '@testing-library/react-native';
import { allItems } from '@wagabout/api/testing/client';
import { finishJobs } from '@wagabout/api/testing/controls';
import { unshownOf } from '@wagabout/api/testing/notifications';
import { newOwner } from '@wagabout/api/testing/owners';
import { AUSTIN, kmNorth } from '@wagabout/api/testing/points';
import { newReport, newReports } from '@wagabout/api/testing/reports';
import { shown, tapThrough } from '../support/gestures';
import { openAppAs } from '../support/phone';

test('check 7: a lost report is pushed to an owner 10 km away, and not to one 40 km away', async () => {
  const near = await newOwner({ homePoint: kmNorth(10) });
  const far = await newOwner({ homePoint: kmNorth(40) });
  const phone = await openAppAs(near);
  await shown('Alerts');

  await newReport(await newOwner(), { type: 'lost', lastSeenPoint: AUSTIN });
  await finishJobs();

  await waitFor(() => expect(phone.push.tray).toMatchObject([{ title: 'Lost dog nearby' }]));
  expect(await unshownOf(far)).toEqual([]);
});

test('check 8: a fourth open report is blocked with a limit message', async () => {
  const owner = await newOwner();
  await newReports(owner, 3);
  await openAppAs(owner);

  await tapThrough('Alerts', 'Report', 'Biscuit', 'Post report');

  expect(
    await shown('You’ve reached the limit of 3 open reports. Resolve one first.'),
  ).toBeOnTheScreen();
  expect(await allItems(owner, '/me/reports')).toHaveLength(3);
});
