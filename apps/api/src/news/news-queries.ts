import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { NewsItems } from '../platform/database/tables.ts';

export type Article = Omit<Insertable<NewsItems>, 'lastInFeedAt'>;

export function selectNews(
  db: Database,
  cursor: string | undefined,
): Promise<Selectable<NewsItems>[]> {
  return newestFirst(
    db.selectFrom('newsItems').selectAll(),
    ['publishedAt', 'id'],
    cursor,
  ).execute();
}

/** Resolves to how many of them are new. */
export async function storeArticles(
  db: Database,
  articles: Article[],
  lastInFeedAt: Date,
): Promise<number> {
  if (articles.length === 0) return 0;
  const urls = articles.map(({ url }) => url);
  await db.updateTable('newsItems').set({ lastInFeedAt }).where('url', 'in', urls).execute();
  const added = await db
    .insertInto('newsItems')
    .values(articles.map((article) => ({ ...article, lastInFeedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return added.length;
}

export async function deleteArticlesUnlistedSince(db: Database, cutoff: Date): Promise<void> {
  await db.deleteFrom('newsItems').where('lastInFeedAt', '<', cutoff).execute();
}
