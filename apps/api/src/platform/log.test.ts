import { beforeEach, expect, test } from 'vitest';
import { chatWith } from '../testing/chat.ts';
import { newOwner } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { createLog } from './log.ts';

let logged = '';
const server = serverForTests({ log: createLog('debug', { write: (line) => (logged += line) }) });

const POINT = { lat: 30.123456, lng: -97.654321 };

beforeEach(() => {
  logged = '';
});

test('the log names routes, and holds no token, coordinate or typed text', async () => {
  const owner = await newOwner({ displayName: 'Zebulon' });
  await owner.put('/me/location', POINT);
  await owner.get(`/places/nearest?${new URLSearchParams(POINT)}`);
  await owner.get('/geocode?q=Kalamazoo');
  await owner.get('/no-such-route?q=Kalamazoo');
  await chatWith(owner, await newOwner(), 'Under the flowerpot');

  expect(logged).toContain('"route":"/me/location"');
  const secrets = [
    owner.token,
    owner.subject,
    POINT.lat,
    POINT.lng,
    'Zebulon',
    'Kalamazoo',
    'flowerpot',
  ];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});

test('a database fault is logged without the row that caused it', async () => {
  const owner = await newOwner();
  await server.context.pool.query(
    'alter table users add constraint broken check (last_lat <> 31.123456)',
  );

  const { status } = await owner.put('/me/location', { ...POINT, lat: 31.123456 });

  expect(status).toBe(500);
  expect(logged).toContain('violates check constraint');
  expect(logged).not.toContain('31.123456');
});
