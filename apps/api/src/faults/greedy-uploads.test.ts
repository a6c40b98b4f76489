import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { range, sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../testing/owners.ts';
import { upload } from '../testing/photos.ts';
import { startProcess } from '../testing/processes.ts';
import { serverForTests } from '../testing/server.ts';
import { beginRequest } from '../testing/unfinished-request.ts';
import { until } from '../testing/until.ts';

const FORM_TYPE = 'multipart/form-data; boundary=edge';
const FILE_HEADER =
  '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const server = serverForTests();

/** A process with a temporary folder of its own, and a way to leave 4 MB uploads unfinished. */
async function startReceiver() {
  const folder = await mkdtemp(path.join(tmpdir(), 'wagabout-temporary-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [{ token }, running] = [await signIn(), await startProcess(server, { TMPDIR: folder })];
  const form = { token, type: FORM_TYPE, start: Buffer.concat([Buffer.from(FILE_HEADER)], 4.1e6) };
  const files = () => readdir(folder, { recursive: true });

  async function beginUploads(count) {
    const begun = await Promise.all(
      range(count).map(() => beginRequest(`${running.url}/media`, form)),
    );
    await until(async () => {
      const sizes = await Promise.all((await files()).map((file) => stat(path.join(folder, file))));
      return sumBy(sizes, ({ size }) => size) > count * 4e6;
    });
    return begun;
  }
  return { ...running, files, beginUploads };
}

test('80 MB of uploads under way take under 20 MB of memory', async () => {
  const receiver = await startReceiver();
  const before = await receiver.megabytesHeld();

  await receiver.beginUploads(20);

  expect((await receiver.megabytesHeld()) - before).toBeLessThan(20);
});

test('an abandoned upload leaves no file behind', async () => {
  const receiver = await startReceiver();
  const [{ abandon }] = await receiver.beginUploads(1);

  abandon();

  await expect.poll(receiver.files).toEqual([]);
});

test('a small file that claims 60,000 × 60,000 pixels is refused from its header', async () => {
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  const frameHeader = jpeg.indexOf('ffc0', 'hex');
  jpeg.writeUInt16BE(60_000, frameHeader + 5);
  jpeg.writeUInt16BE(60_000, frameHeader + 7);

  expect(await upload(await signIn(), jpeg)).toMatchObject({
    status: 422,
    body: { message: 'Choose a photo of 50 megapixels or less.' },
  });
});

test.each([
  ['that ends inside the file', FORM_TYPE, `${FILE_HEADER}abc`],
  ['that ends inside a header', FORM_TYPE, FILE_HEADER.slice(0, 30)],
  ['with no parts', FORM_TYPE, '--edge--\r\n'],
  ['with nothing in it', FORM_TYPE, ''],
  ['with no boundary', 'multipart/form-data', FILE_HEADER],
])('a form %s gets 422', async (_what, type, body) => {
  const headers = { authorization: `Bearer ${(await signIn()).token}`, 'content-type': type };

  const reply = await fetch(`${server.url}/media`, { method: 'POST', headers, body });

  expect(reply.status).toBe(422);
});

test('a photo over 5 MB is refused without waiting for its end', async () => {
  const { token } = await signIn();
  const start = Buffer.concat([Buffer.from(FILE_HEADER)], 5.5e6);

  const { outcome } = await beginRequest(`${server.url}/media`, { token, type: FORM_TYPE, start });

  expect(await outcome).toBe(422);
});
