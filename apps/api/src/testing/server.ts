import { afterAll, beforeAll, beforeEach } from 'vitest';
import { resetServer } from './controls.ts';
import { startTestServer } from './start-server.ts';

/** Runs a server for the calling file, emptied before each test. */
export function serverForTests(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    process.env.TEST_SERVER_URL = server.url;
  });
  beforeEach(async () => {
    await resetServer();
  });
  afterAll(() => server.stop());
  return server;
}
