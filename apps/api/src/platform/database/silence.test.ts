import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { databaseUrl } from '../../testing/databases.ts';
import { connect } from './connection.ts';
import { REQUEST_SILENCE_MS } from './silence.ts';

test('slow work between two statements of a transaction is not taken for silence', async () => {
  const { db } = connect(databaseUrl('postgres'), REQUEST_SILENCE_MS);
  onTestFinished(() => db.destroy());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  const { rows } = await db.transaction().execute((transaction) => {
    vi.advanceTimersByTime(2 * REQUEST_SILENCE_MS);
    return sql`select 1 as answer`.execute(transaction);
  });

  expect(rows).toEqual([{ answer: 1 }]);
});
