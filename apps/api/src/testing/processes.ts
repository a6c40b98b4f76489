import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { clientFor } from './client.ts';

const MAIN = new URL('../main.ts', import.meta.url);
const PROBE = new URL('process-probe.ts', import.meta.url);

/**
 * Runs the production entry until the test ends, on the test server's database and photos unless
 * `env` names others. Resolves once it listens. If it exits first, rejects with what it said.
 */
export async function startProcess({ context }, env = {}) {
  const child = fork(MAIN, {
    env: { ...process.env, ...context.settings, PORT: 0, LOG_LEVEL: 'info', ...env },
    execArgv: ['--expose-gc', '--import', PROBE.href],
    silent: true,
  });
  const complaints = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  function signal(name) {
    child.kill(name);
    return exitCode;
  }
  onTestFinished(() => signal('SIGKILL'));

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = line.match(/listening at (http[^"]+)/)?.[1];
      if (address) resolve(address);
    });
    exitCode.then(async (code) => reject(new Error(`Exit ${code}: ${(await complaints).trim()}`)));
  });

  return {
    url,
    /** Resolves to the exit code, whenever the process ends. */
    signal,
    as: (owner) => clientFor(owner.token, url),
    async megabytesHeld() {
      child.send('memory');
      const [megabytes] = await once(child, 'message');
      return megabytes;
    },
  };
}
