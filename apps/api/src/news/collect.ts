import { subDays } from 'date-fns/subDays';
import type { Context } from '../platform/context.ts';
import type { Job } from '../platform/jobs/job.ts';
import { downloadFeed } from './download-feed.ts';
import { deleteArticlesUnlistedSince, storeArticles } from './news-queries.ts';
import { readArticles } from './read-articles.ts';

/** Counted from when a feed last carried the article, or it would only be collected again. */
const DAYS_KEPT = 90;

interface FeedOutcome {
  url: string;
  added: number;
  problem?: string;
}

/** Reads each feed in turn. One that fails is named in the outcome, and stops no other. */
export async function collectNews(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  feedUrls: string[],
): Promise<FeedOutcome[]> {
  const outcomes: FeedOutcome[] = [];
  for (const url of feedUrls) {
    try {
      const articles = readArticles(await downloadFeed(url), url, clock.now());
      outcomes.push({ url, added: await storeArticles(db, articles, clock.now()) });
    } catch (error) {
      outcomes.push({ url, added: 0, problem: String(error) });
    }
  }
  await deleteArticlesUnlistedSince(db, subDays(clock.now(), DAYS_KEPT));
  return outcomes;
}

export const collectNewsJob: Job = {
  name: 'collect-news',
  schedule: '0 10 * * *',
  async run(context) {
    for (const { url, problem } of await collectNews(context, context.settings.NEWS_FEEDS)) {
      if (problem) context.log.warn({ feed: url, problem }, 'A news feed could not be read');
    }
  },
};
