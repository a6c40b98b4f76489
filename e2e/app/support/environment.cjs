const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { WebSocket } = require('ws');

const MACHINE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The native environment, with a real server for each test file and a network to reach it. */
module.exports = class ServerEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.server = fork(path.join(__dirname, 'server-process.ts'));
    this.exited = once(this.server, 'exit');
    const [url] = await Promise.race([once(this.server, 'message'), this.exited]);
    if (typeof url !== 'string') throw new Error('The test server did not start.');

    this.global.process.env.TEST_SERVER_URL = url;
    // A test sees only a copy of process.env, where TZ has no effect.
    this.global.setTimeZone = (timeZone) => (process.env.TZ = timeZone);
    this.global.nodeNetwork = { fetch, FormData, Blob, AbortController, WebSocket };
  }

  async teardown() {
    process.env.TZ = MACHINE_TIME_ZONE;
    if (this.server.connected) this.server.disconnect();
    await this.exited;
    await super.teardown();
  }
};
