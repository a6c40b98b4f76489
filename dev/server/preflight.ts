import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabase } from '@wagabout/api/testing/databases';
import pg from 'pg';
import { HOST, PORTS } from './addresses.ts';

const HIGHEST_PORT = 65_535;
const NO_SUCH_DATABASE = '3D000';
const EXAMPLE_URL = 'postgres://user:password@127.0.0.1:5432/wagabout_dev';

function stop(advice: string): never {
  console.error(advice);
  process.exit(1);
}

export async function requireFreePorts(): Promise<void> {
  if (!Number.isInteger(PORTS.server) || PORTS.server < 1 || PORTS.preview > HIGHEST_PORT) {
    stop('Set DEV_PORT to the first of three free ports, such as 4000.');
  }
  for (const port of Object.values(PORTS)) {
    const probe = createServer().listen(port, port === PORTS.preview ? 'localhost' : HOST);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) =>
      stop(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is busy: stop what uses it, or set DEV_PORT to the first of three free ports.`
          : `Nothing can listen on ${HOST}:${port}: check DEV_HOST and DEV_PORT.`,
      ),
    );
    await once(probe.close(), 'close');
  }
}

/** Creates the database when the server is there and it is not. */
export async function requireDatabase(url: string): Promise<void> {
  if (!/^postgres(ql)?:\/\/./.test(url) || !URL.canParse(url)) {
    stop(`Set DATABASE_URL to an address like ${EXAMPLE_URL}.`);
  }
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  const { host, port, user, database = '' } = client;
  try {
    await client.connect();
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) {
      await createDatabase(database).catch(() =>
        stop(
          `User ${user} may not create databases: give it CREATEDB, or create ${database} yourself.`,
        ),
      );
    } else if (error instanceof pg.DatabaseError || String(error).includes('password')) {
      stop(
        `PostgreSQL refused user ${user} or its password: set DATABASE_URL, like ${EXAMPLE_URL}.`,
      );
    } else {
      stop(
        `No PostgreSQL answers at ${host}:${port}: start it, or set DATABASE_URL to where it runs.`,
      );
    }
  } finally {
    await client.end();
  }
}
