import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** One idle connection keeps the system from giving the port away while the server is closed. */
async function listenOnKeptPort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const keeper = connect(server.address().port, '127.0.0.1');
  onTestFinished(() => keeper.destroy());
  await once(server, 'connection');
  return server;
}

/** A way to the database through loopback, which a test can break. It lasts until the test ends. */
export async function startRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const database = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = [];
  let isSilent = false;

  const relay = await listenOnKeptPort();
  relay.on('connection', (caller) => {
    sockets.push(caller.on('error', noop));
    if (isSilent) return;
    const onward = connect(database).on('error', noop);
    sockets.push(onward);
    caller.pipe(onward).pipe(caller);
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');

  function cut() {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(cut);

  return {
    url: url.href,
    /** Closes every connection, and refuses new ones. */
    cut,
    /** Leaves every connection open, and never passes another byte on it. */
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    /** Lets new connections through. */
    async mend() {
      isSilent = false;
      if (!relay.listening) await once(relay.listen(Number(url.port), url.hostname), 'listening');
    },
  };
}
