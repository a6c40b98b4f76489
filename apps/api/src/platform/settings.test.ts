import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const MAIN = path.join(import.meta.dirname, '../main.ts');

async function failedStart(env) {
  const { code, stderr } = await promisify(execFile)(process.execPath, [MAIN], { env }).catch(
    (error) => error,
  );
  return { code, lines: stderr.trim().split('\n') };
}

test('the server does not start with settings missing or empty, and names each', async () => {
  expect(await failedStart({ MEDIA_DIR: '' })).toEqual({
    code: 1,
    lines: [
      'DATABASE_URL is not set',
      'PUBLIC_URL is not set',
      'MEDIA_DIR is not set',
      'OIDC_ISSUER is not set',
      'OIDC_CLIENT_ID is not set',
    ],
  });
});

test('the server does not start with malformed settings, and names each without its value', async () => {
  const env = {
    DATABASE_URL: 'mysql://wagabout:secret@database.example/wagabout',
    PORT: 'eighty',
    PUBLIC_URL: 'wagabout.example',
    MEDIA_DIR: 'media',
    OIDC_ISSUER: 'http://provider.example',
    OIDC_CLIENT_ID: ' , ',
  };

  expect(await failedStart(env)).toEqual({
    code: 1,
    lines: [
      'DATABASE_URL: must start with postgres://',
      'PORT: must be a port number',
      'PUBLIC_URL: must be an https address',
      'OIDC_ISSUER: must use https, unless it is on loopback',
      'OIDC_CLIENT_ID: must name a client',
    ],
  });
});
