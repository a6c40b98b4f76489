import { subscribe } from 'node:diagnostics_channel';
import { SOCKET_PATH } from '@wagabout/contract';
import { uniq, zipObject } from 'es-toolkit';
import { expect, test } from 'vitest';
import { NOW, accessRecords } from './testing/access-records.ts';
import { ACCESS_TABLE, CALLERS } from './testing/access-table.ts';
import { signedOut } from './testing/client.ts';
import { markSuspended, setServerTime } from './testing/controls.ts';
import { newOwner, newPartner, newStaff } from './testing/owners.ts';
import { serverForTests } from './testing/server.ts';
import { openSocket } from './testing/sockets.ts';

// Asks Fastify itself, so that a route added outside the areas is found too.
const servedRoutes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD' && !url.startsWith('/test/')) servedRoutes.push(`${method} ${url}`);
  });
});

serverForTests();

const PARAMETER = /:(\w+)/g;

const shapesOf = (requests) =>
  uniq(requests.map((request) => request.split('?')[0].replace(PARAMETER, ':'))).sort();

/** Only a wag needs them to have dogs. */
async function newCallers(request) {
  const account = { dog: request.endsWith('/wag') ? {} : null };
  const [suspended, otherOwner, partner, otherPartner, staff] = await Promise.all([
    newOwner(account),
    newOwner(account),
    newPartner('Hill Country Rescue', account),
    newPartner('Paws United', account),
    newStaff(account),
  ]);
  await markSuspended(suspended);
  return { signedOut, suspended, otherOwner, partner, otherPartner, staff };
}

async function statusOf(caller, the, request, body) {
  const [method, template] = request.split(' ');
  let path = template;
  for (const [parameter, name] of template.matchAll(PARAMETER)) {
    const record = await the[name]();
    path = path.replace(parameter, record.id ?? record);
  }
  if (path === SOCKET_PATH) {
    return openSocket(caller).then(
      () => 101,
      ({ message }) => Number(message.match(/\d{3}$/)),
    );
  }
  const sent = typeof body === 'function' ? await body({ caller, the }) : body;
  return (await caller[method.toLowerCase()](path, sent)).status;
}

test('has a row for every route that the server answers', () => {
  expect(shapesOf(ACCESS_TABLE.map(([, request]) => request))).toEqual(shapesOf(servedRoutes));
});

test.for(ACCESS_TABLE)('answers %j to %s', async ([expected, request, body]) => {
  await setServerTime(NOW);
  const callers = await newCallers(request);

  const statuses = {};
  let the = accessRecords(callers);
  for (const name of CALLERS) {
    const caller = name === 'author' ? await the.author() : callers[name];
    statuses[name] = await statusOf(caller, the, request, body);
    // A write that went through may have used the records up.
    if (statuses[name] < 300 && !request.startsWith('GET')) the = accessRecords(callers);
  }

  expect(statuses).toEqual(zipObject(CALLERS, expected));
});
