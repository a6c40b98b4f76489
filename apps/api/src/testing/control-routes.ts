import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { updateUser } from '../accounts/account-queries.ts';
import { grantRole } from '../accounts/roles.ts';
import { areas } from '../areas.ts';
import { collectNewsJob } from '../news/collect.ts';
import { systemClock } from '../platform/clock.ts';
import { connect } from '../platform/database/connection.ts';
import { jobRunnerOptions } from '../platform/jobs/runner.ts';
import { createRateLimiter } from '../platform/rate-limiter.ts';
import { databaseUrl, scratchDatabaseName } from './databases.ts';
import { fillConversation } from './long-chat.ts';

async function emptyTables(db) {
  const { rows } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'
  `.execute(db);
  const deletes = rows.map(({ tablename }, n) => `d${n} as (delete from ${tablename})`);
  await sql.raw(`with ${deletes.join()} select`).execute(db);
}

/** What tests do to the server from outside. Over HTTP, so that the phone's tests can too. */
export function addControlRoutes(app, context) {
  const finishJobs = () => runOnce({ ...jobRunnerOptions(context, areas), concurrency: 1 });

  const { db } = context;
  const { db: missingDb } = connect(databaseUrl(scratchDatabaseName()));

  const controls = {
    async reset() {
      context.db = db;
      await finishJobs();
      await emptyTables(context.db);
      context.clock = systemClock;
      context.rateLimiter = createRateLimiter();
    },
    setTime({ instant }) {
      const offset = Date.parse(instant) - Date.now();
      context.clock = { now: () => new Date(Date.now() + offset) };
    },
    setDatabaseDown({ isDown }) {
      context.db = isDown ? missingDb : db;
    },
    async runJob({ name }) {
      const jobs = areas.flatMap((area) => area.jobs ?? []);
      await jobs.find((job) => job.name === name).run(context);
    },
    finishJobs,
    collectNews: ({ feeds }) =>
      collectNewsJob.run({ ...context, settings: { ...context.settings, NEWS_FEEDS: feeds } }),

    fillConversation: (filling) => fillConversation(context.db, filling),
    addParks({ points, sourceCredit }) {
      const park = { name: 'Dog park', category: 'park', sourceCredit, createdAt: new Date() };
      return context.db
        .insertInto('places')
        .values(points.map((point) => ({ ...park, ...point })))
        .execute();
    },
    grantRole: ({ userId, role, partnerName }) => grantRole(context, userId, role, partnerName),
    suspend: ({ userId, reason }) => updateUser(context.db, userId, { suspensionReason: reason }),
  };

  app.get('/test/wags', () => context.db.selectFrom('wags').select('id').execute());
  app.post('/test/:control', async ({ params, body }) => {
    await controls[params.control](body);
    return {};
  });
}
