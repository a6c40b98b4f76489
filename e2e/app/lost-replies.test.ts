import { allItems } from '@wagabout/api/testing/client';
import { runJob, setServerTime } from '@wagabout/api/testing/controls';
import { newOwner } from '@wagabout/api/testing/owners';
import { addDays } from 'date-fns/addDays';
import { field, shown, tap, tapThrough, type } from './support/gestures';
import { interceptRequests, loseConnection, restoreNetwork } from './support/network';
import { openAppAs } from './support/phone';

const NEW_REPORT = ['Alerts', 'Report'];

const reportsOf = (owner) => allItems(owner, '/me/reports');

async function startReport() {
  const owner = await newOwner();
  const phone = await openAppAs(owner);
  await tapThrough(...NEW_REPORT, 'Biscuit');
  return { owner, phone };
}

async function postAndLoseTheReply(onSend = () => {}) {
  interceptRequests(({ method, url, send }) => {
    if (method !== 'POST' || !url.endsWith('/reports')) return send();
    onSend();
    return send().then(loseConnection);
  });
  await tap('Post report');
  await shown('Wagabout can’t be reached right now. Try again.');
  restoreNetwork();
}

async function post() {
  await tap('Post report');
  await shown('Reported by you');
}

async function reopen(phone) {
  await phone.restart();
  await tapThrough(...NEW_REPORT);
}

test('a report whose reply was lost is not posted twice from its draft, days later', async () => {
  const { owner, phone } = await startReport();
  await postAndLoseTheReply();
  await setServerTime(addDays(Date.now(), 6));
  await runJob('delete-old-receipts');

  await reopen(phone);
  await post();

  expect(await reportsOf(owner)).toHaveLength(1);
});

test('a report is not posted twice when the app is killed as the request leaves', async () => {
  const { owner, phone } = await startReport();
  let storedAtKill;
  await postAndLoseTheReply(() => (storedAtKill = new Map(phone.stored)));
  phone.stored = storedAtKill;

  await reopen(phone);
  await post();

  expect(await reportsOf(owner)).toHaveLength(1);
});

test('a refusal between two tries does not make the second a new report', async () => {
  const { owner } = await startReport();
  await postAndLoseTheReply();
  interceptRequests(({ method, send }) =>
    method === 'POST'
      ? { status: 429, text: async () => '{"code":"rate_limited","message":"Not so fast."}' }
      : send(),
  );
  await tap('Post report');
  await shown('Not so fast.');
  restoreNetwork();

  await post();

  expect(await reportsOf(owner)).toHaveLength(1);
});

test('a draft that could not be sent is still there after a restart', async () => {
  const { phone } = await startReport();
  await type('Description', 'Slipped his collar.');
  await phone.setOnline(false);
  await tap('Post report');
  await shown(/offline — try again/);
  await phone.setOnline(true);

  await reopen(phone);

  expect(await field('Description')).toHaveDisplayValue('Slipped his collar.');
});

test('a changed draft is posted as a second report only after a warning', async () => {
  const { owner, phone } = await startReport();
  await postAndLoseTheReply();
  await reopen(phone);
  await type('Description', 'Slipped his collar.');
  await tap('Post report');
  await shown(/^Your first try went through after all/);

  await post();

  expect(await reportsOf(owner)).toHaveLength(2);
});

test.each([
  ['discarded', () => tapThrough('Close', 'Discard')],
  ['saved', post],
])('a %s draft does not pass its key on to the next report', async (_how, endDraft) => {
  const { owner, phone } = await startReport();
  await postAndLoseTheReply();
  await endDraft();

  await reopen(phone);
  await tap('Biscuit');
  await post();

  expect(await reportsOf(owner)).toHaveLength(2);
});
