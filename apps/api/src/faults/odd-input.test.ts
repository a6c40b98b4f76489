import { hash } from 'node:crypto';
import { phoneFrameSchemas } from '@wagabout/contract';
import { noop } from 'es-toolkit';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { areas } from '../areas.ts';
import { NOW, accessRecords } from '../testing/access-records.ts';
import { ACCESS_TABLE, CALLERS } from '../testing/access-table.ts';
import { setServerTime } from '../testing/controls.ts';
import { newPartner, newStaff } from '../testing/owners.ts';
import { newPlace } from '../testing/places.ts';
import { serverForTests } from '../testing/server.ts';
import { openSocket } from '../testing/sockets.ts';
import { changesTo, withChanges } from '../testing/variants.ts';

// Set these for a wider search than the suite has time for.
const SEED = Number(process.env.ODD_INPUT_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.ODD_INPUT_RUNS ?? 10);

const server = serverForTests({ verifyIdToken: async (idToken) => hash('sha256', idToken) });

const endpoints = areas
  .flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint))
  .filter(({ params, query, body }) => params ?? query ?? body);

let staff;
let the;

beforeEach(async () => {
  await setServerTime(NOW);
  server.context.rateLimiter = { count: noop };
  staff = await newStaff();
  the = accessRecords({ staff, partner: await newPartner() });
  // Records for lists to hold, and for a field to name.
  for (const record of [the.chat, the.event, the.place, the.report]) await record();
});

/** Oldest first, so that one seed picks the same records in every run. */
async function realIds() {
  const tables = ['users', 'dogs', 'conversations', 'events', 'places', 'reports'];
  const selects = [
    ...tables.map((table) => `select id from ${table}`),
    'select key from photos',
  ].map((select) => `(${select} order by created_at)`);
  const { rows } = await server.context.pool.query(selects.join(' union all '));
  return rows.map(({ id }) => id);
}

/** A call that succeeds, from the access table, which has a row for every route. */
async function validCall({ method, path }) {
  const shapeOf = (request) => request.split('?')[0].replace(/:\w+/g, ':');
  const [statuses, request, body] = ACCESS_TABLE.find(
    ([, request]) => shapeOf(request) === shapeOf(`${method} ${path}`),
  );
  const caller = statuses[CALLERS.indexOf('author')] < 300 ? await the.author() : staff;

  const records = request.match(/(?<=:)\w+/g);
  const params = {};
  for (const [name] of path.matchAll(/(?<=:)\w+/g)) {
    const record = await the[records.shift()]();
    params[name] = record.id ?? record;
  }
  const query = Object.fromEntries(new URLSearchParams(request.split('?')[1]));
  return {
    caller,
    valid: { params, query, body: typeof body === 'function' ? await body({ caller, the }) : body },
  };
}

function addressOf(path, { params, query }) {
  const asText = (value) => (typeof value === 'string' ? value : String(JSON.stringify(value)));
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values ?? []].flat().map((value) => [name, asText(value)]),
  );
  const filled = path.replace(/:(\w+)/g, (_parameter, name) =>
    encodeURIComponent(asText(params[name]).toWellFormed()),
  );
  return `${filled}?${new URLSearchParams(pairs)}`;
}

/** Rolls back whatever the work wrote, so that each variant meets the same records. */
async function thenUndo(work) {
  const { db } = server.context;
  const transaction = await db.startTransaction().execute();
  server.context.db = transaction;
  try {
    return await work();
  } finally {
    server.context.db = db;
    await transaction.rollback().execute();
  }
}

async function forVariants(valid, schemas, check) {
  const changes = changesTo(schemas, await realIds());
  const someChanges = fc.array(fc.oneof(...changes), { minLength: 1, maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(someChanges, (chosen) => check(withChanges(valid, chosen))),
    { seed: SEED, endOnFailure: true, numRuns: RUNS_PER_FIELD * changes.length },
  );
}

test.for(endpoints)('no variant of $method $path is a fault', async (endpoint) => {
  const { method, path, params, query, body } = endpoint;
  const { caller, valid } = await validCall(endpoint);
  const send = (request) =>
    thenUndo(() => caller[method.toLowerCase()](addressOf(path, request), request.body));
  expect((await send(valid)).status).toBeLessThan(300);

  await forVariants(valid, { params, query, body }, async (variant) => {
    const reply = await send(variant);

    expect(reply.status).toBeLessThan(500);
    // Nothing races here, so this would be a missing check that only the database caught.
    expect(reply.body.code).not.toBe('changed');
  });
});

test.for(Object.keys(phoneFrameSchemas))('no variant of a %s frame is a fault', async (type) => {
  const phone = await openSocket(await the.author());
  const data = { conversationId: (await the.chat()).id, text: 'Hello' };
  const schemas = { data: phoneFrameSchemas[type].safeExtend({ stray: z.string() }) };
  let pongs = 0;

  await forVariants({ data }, schemas, async (variant) => {
    phone.send(type, variant.data);
    // Frames are answered in order, so this pong says that the variant has been dealt with.
    phone.send('ping');
    pongs += type === 'ping' ? 2 : 1;
    await phone.waitFor('pong', pongs);

    expect(phone.received('error')).toEqual([]);
  });
});

test('two points a hair apart have a distance', async () => {
  const place = await newPlace(staff, { point: { lat: 0, lng: 0 } });

  const { body } = await staff.get('/places/nearest?lat=1e-200&lng=0');

  expect(body.items[0].id).toBe(place.id);
});

test('hosting again is refused when the copy would end after the year 2199', async () => {
  const [host, event] = [await the.author(), await the.event()];

  const reply = await host.post(`/events/${event.id}/host-again`, {
    start: '2199-12-31T23:00:00Z',
  });

  expect(reply).toMatchObject({ status: 422, body: { fields: { end: 'Check the year.' } } });
});
