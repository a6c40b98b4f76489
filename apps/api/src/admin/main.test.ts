import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { rssFeed, whileServing } from '../testing/feeds.ts';
import { scratchFile } from '../testing/files.ts';
import { newOwner } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';

const server = serverForTests();

/** Such as PGPASSWORD, for a server whose address holds no password. */
const postgresSettings = pickBy(process.env, (_value, name) => /^(PG|HOME$)/.test(name));

/** Runs a command with no settings but these and the database's address. */
const adminWith = (settings, ...words) =>
  promisify(execFile)(process.execPath, [path.join(import.meta.dirname, 'main.ts'), ...words], {
    env: { ...postgresSettings, DATABASE_URL: server.context.settings.DATABASE_URL, ...settings },
  });
const admin = (...words) => adminWith({}, ...words);

test('finds an account by part of its name', async () => {
  const jordan = await newOwner({ displayName: 'Jordan Lee' });
  await newOwner({ displayName: 'Sam' });

  const { stdout } = await admin('find-user', 'jordan');

  expect(stdout.trim().split('\n')).toEqual([
    expect.stringContaining(`${jordan.id}\tJordan Lee\towner\tAustin, TX\tBiscuit`),
  ]);
});

test('makes an account a charity’s partner', async () => {
  const owner = await newOwner();

  await admin('grant-role', owner.id, 'partner', '--partner', 'Happy Tails');

  expect((await owner.get('/me')).body).toMatchObject({
    role: 'partner',
    partnerName: 'Happy Tails',
  });
});

test('ends an import with its counts and reasons', async () => {
  const file = await scratchFile('parks.csv', 'name,lat,lng\nOak,30,-97\nOak,30,-97\n,31,-97');

  const { stdout } = await admin('import-places', file, '--category', 'park');

  expect(stdout).toBe('Added: 1\nAlready there: 1\nSkipped: 1\n  1 × no name (first at line 4)\n');
});

test('shows progress while it imports addresses', async () => {
  const file = await scratchFile('county.csv', 'LON,LAT,NUMBER,STREET\n-97,30,1,Oak St');

  expect(await admin('import-addresses', file)).toEqual({
    stderr: 'Read 1, 1 new so far\n',
    stdout: 'Added: 1\nAlready there: 0\nSkipped: 0\n',
  });
});

test('fails in one line when the file is not there', async () => {
  await expect(admin('import-addresses', 'missing.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: .*no such file.*missing\.csv'\n$/),
  });
});

test('collects news, and names the feed that it could not read', async () => {
  const { stdout, stderr } = await whileServing(['Not a feed', rssFeed()], (urls) =>
    adminWith({ NEWS_FEEDS: urls.join() }, 'collect-news'),
  );

  expect(stderr).toContain('/0: not read');
  expect(stdout).toContain('/1: 1 new');
});
