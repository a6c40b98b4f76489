import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/wagabout_dev';

/** The address of another database on the developer's PostgreSQL server. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function administer<Row extends object>(statement: string): Promise<Row[]> {
  const client = new pg.Client(databaseUrl('postgres'));
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await administer(`create database ${pg.escapeIdentifier(name)} encoding utf8 template template0`);
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Random, so the developer's own database is never touched. */
export function scratchDatabaseName(): string {
  return `wagabout_test_${randomBytes(6).toString('hex')}`;
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = scratchDatabaseName();
  await createDatabase(name);
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}
