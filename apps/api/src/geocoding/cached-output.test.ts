import { writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { scratchFile } from '../testing/files.ts';
import { cachedOutputOf } from './cached-output.ts';

const outputOf = (script) => cachedOutputOf(script, `${script}.cache`);

test('runs a script only once', async () => {
  const script = await scratchFile('print.js', 'console.log(crypto.randomUUID())');
  const first = await outputOf(script);

  expect(await outputOf(script)).toBe(first);
});

test('runs a script again once it has changed', async () => {
  const script = await scratchFile('print.js', 'console.log("old")');
  await outputOf(script);

  await writeFile(script, 'console.log("new")');

  expect(await outputOf(script)).toBe('new\n');
});

test('gives the output although the cache cannot be written', async () => {
  const script = await scratchFile('print.js', 'console.log("towns")');
  const notAFolder = await scratchFile('cache', '');

  expect(await cachedOutputOf(script, notAFolder)).toBe('towns\n');
});
