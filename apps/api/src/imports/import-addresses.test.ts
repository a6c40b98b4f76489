import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { pointFeature, scratchFile } from '../testing/files.ts';
import { lookUp } from '../testing/geocoding.ts';
import { signIn } from '../testing/owners.ts';
import { AUSTIN } from '../testing/points.ts';
import { serverForTests } from '../testing/server.ts';
import { importAddresses } from './import-addresses.ts';

const server = serverForTests();

const run = async (name, content) =>
  importAddresses(server.context, await scratchFile(name, content));
const csvOf = (...rows) => ['LON,LAT,NUMBER,STREET,UNIT,POSTCODE', ...rows].join('\n');
const oakStreet = (count) => csvOf(...range(count).map((n) => `-97.74,30.27,${n + 1},Oak St`));
const featureLine = (number) => JSON.stringify(pointFeature({ number, street: 'Oak St' }, AUSTIN));

test('adds nothing the second time', async () => {
  const first = await run('a.csv', oakStreet(1200));
  const second = await run('a.csv', oakStreet(1200));

  expect([first, second]).toMatchObject([{ added: 1200 }, { added: 0, alreadyThere: 1200 }]);
});

test('makes a building’s apartments one address', async () => {
  const report = await run(
    'a.csv',
    csvOf('-97.74,30.27,1,Oak St,A', '-97.7401,30.27,1,OAK STREET,B'),
  );

  expect(report).toMatchObject({ added: 1, alreadyThere: 1 });
});

test('reads gzipped line GeoJSON past a broken line', async () => {
  const lines = [featureLine(1), '{"type": "Fea', featureLine('2')].join('\n');

  const report = await run('a.geojson.gz', gzipSync(lines));

  expect(report.added).toBe(2);
  expect([...report.skipped]).toEqual([['not a GeoJSON feature', { count: 1, firstAt: 'line 2' }]]);
});

test('reads coordinates that were saved as text', async () => {
  const feature = pointFeature({ number: 1, street: 'Oak St' }, { lat: '30.27', lng: '-97.74' });
  await run('a.geojsonl', `// Travis County\n${JSON.stringify(feature)}`);

  const [best] = await lookUp(await signIn(), '1 Oak St');

  expect(best.point).toEqual({ lat: 30.27, lng: -97.74 });
});

test.each([
  ['-97.74,30.27,,Oak St', 'no number or no street'],
  [',,1,Oak St', 'no latitude and longitude in decimal degrees'],
  ['0,0,1,Oak St', 'outside the United States; check the latitude and longitude'],
  ['40.7,-74,1,Oak St', 'outside the United States; check the latitude and longitude'],
  ['-97,74,30,27,1,Oak St,A', 'more cells than the header has'],
])('skips the row %j as %j', async (row, reason) => {
  const { skipped } = await run('a.csv', csvOf(row));

  expect([...skipped]).toEqual([[reason, { count: 1, firstAt: 'line 2' }]]);
});

test('restores a number and ZIP code that a spreadsheet reformatted', async () => {
  await run('a.csv', csvOf('-71.07,42.35,"1,200.0",Oak St,,"2,116"'));

  const [best] = await lookUp(await signIn(), '1200 Oak St 02116');

  expect(best.label).toBe('1200 Oak St, Boston, MA 02116');
});

test('names the missing column', async () => {
  await expect(run('a.csv', 'LON;LAT;NUMBER\n1;2;3')).rejects.toThrow('no column for: street.');
});

test('fails on a download that was cut short', async () => {
  const cutShort = gzipSync(oakStreet(1200)).subarray(0, 2000);

  await expect(run('a.csv.gz', cutShort)).rejects.toThrow('unexpected end of file');
});

test('reads a file that was saved as UTF-16', async () => {
  await run('a.csv', Buffer.from(`\uFEFF${csvOf('-97.74,30.27,1,Cañada Rd')}`, 'utf16le'));

  const [best] = await lookUp(await signIn(), '1 Canada Rd');

  expect(best.label).toBe('1 Cañada Rd, Austin, TX');
});

test.each([
  ['UTF-8', (rows) => Buffer.from(`${rows}Peña’s Rd`)],
  ['Windows-1252', (rows) => Buffer.from(`${rows}Peña\x92s Rd`, 'latin1')],
])('reads %s whose first accent comes late in the file', async (_, save) => {
  await run('a.csv.gz', gzipSync(save(`${oakStreet(10_000)}\n-97.74,30.27,1,`)));

  const [best] = await lookUp(await signIn(), '1 Penas Rd');

  expect(best.label).toBe('1 Peña’s Rd, Austin, TX');
});

test('names the cause, and stores no garbled name, when a file mixes two encodings', async () => {
  const inUtf8 = Buffer.from(csvOf('-97.74,30.27,1,Cañada Rd'));
  const inWindows1252 = Buffer.from('\n-97.74,30.27,1,SÃO JOÃO ST', 'latin1');

  const { skipped } = await run('a.csv', Buffer.concat([inUtf8, inWindows1252]));

  expect([...skipped]).toEqual([
    ['unreadable letters; save the file as UTF-8', { count: 1, firstAt: 'line 2' }],
  ]);
});
