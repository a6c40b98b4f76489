import { systemClock } from '../platform/clock.ts';
import type { Context } from '../platform/context.ts';
import { connect } from '../platform/database/connection.ts';
import { migrate } from '../platform/database/migrate.ts';
import { readSettingsOrExit, serverSettingsSchema } from '../platform/settings.ts';

/** Migrates first, so that a command also works before the server's first start. */
export async function withDatabase<Result>(
  work: (context: Pick<Context, 'db' | 'clock'>) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettingsOrExit(serverSettingsSchema.pick({ DATABASE_URL: true }));
  const connection = connect(DATABASE_URL);
  try {
    await migrate(connection);
    return await work({ db: connection.db, clock: systemClock });
  } finally {
    await connection.db.destroy();
  }
}
