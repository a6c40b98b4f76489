import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { retry } from 'es-toolkit';
import { PORTS, PREVIEW_URL, PROVIDER_URL, SERVER_URL } from './addresses.ts';

/** Starts Expo's bundler on the preview's entry, and resolves once it serves the page. */
export async function startPreview(): Promise<void> {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const bundler = spawn(
    process.execPath,
    [expo, 'start', '--localhost', '--port', String(PORTS.preview)],
    {
      cwd: path.join(import.meta.dirname, '..'),
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_SERVER_URL: SERVER_URL,
        EXPO_PUBLIC_OIDC_ISSUER: PROVIDER_URL,
      },
    },
  );
  process.on('exit', () => bundler.kill());
  bundler.on('exit', (code) => code && process.exit(code));

  await retry(() => fetch(PREVIEW_URL), { delay: 250 });
}
