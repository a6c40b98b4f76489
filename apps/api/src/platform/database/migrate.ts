import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Connection } from './connection.ts';

export function migrate({ db, pool }: Connection): Promise<void> {
  const migrationFolder = path.join(import.meta.dirname, 'migrations');
  const provider = new FileMigrationProvider({ fs, path, migrationFolder });

  // Processes take turns, since both libraries create their own tables before they lock anything.
  return db.connection().execute(async (turn) => {
    await sql`select pg_advisory_lock(hashtext('migrations'))`.execute(turn);
    try {
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error) throw error;
      await runMigrations({ pgPool: pool });
    } finally {
      await sql`select pg_advisory_unlock_all()`.execute(turn);
    }
  });
}
