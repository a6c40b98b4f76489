import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createScratchDatabase } from '../../testing/databases.ts';
import { connect } from './connection.ts';
import { isDatabaseOutage } from './failures.ts';
import { MAX_STATEMENTS_PER_CONNECTION, planAfresh } from './prepared-statements.ts';

let database, db;

beforeAll(async () => {
  database = await createScratchDatabase();
});
afterAll(() => database.drop());
beforeEach(() => {
  ({ db } = connect(database.url));
  return () => db.destroy();
});

const rowsOf = async (statement) => (await statement.execute(db)).rows;
const prepared = () => rowsOf(sql`select statement from pg_prepared_statements`);

test('prepares a statement once, whatever its values', async () => {
  await rowsOf(sql`select ${1}::int`);
  await rowsOf(sql`select ${2}::int`);

  expect(await prepared()).toEqual([{ statement: 'select $1::int' }]);
});

test('does not prepare a statement that is to be planned afresh', async () => {
  await rowsOf(sql`select ${1}::int ${planAfresh}`);

  expect(await prepared()).toEqual([]);
});

test('replaces a connection that holds too many statements', async () => {
  for (const n of range(MAX_STATEMENTS_PER_CONNECTION + 1)) {
    await rowsOf(sql`select ${1} + ${sql.lit(n)}`);
  }

  expect(await prepared()).toHaveLength(1);
});

test('a statement that a migration has outdated asks for a retry, which succeeds', async () => {
  const toys = sql`select * from toys where name = ${'ball'}`;
  await rowsOf(sql`create table toys as select 'ball' as name`);
  await rowsOf(toys);
  await rowsOf(sql`alter table toys add squeaks boolean default true`);

  await expect(rowsOf(toys)).rejects.toSatisfy(isDatabaseOutage);
  expect(await rowsOf(toys)).toEqual([{ name: 'ball', squeaks: true }]);
});
