import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../platform/database/connection.ts';
import { newestFirst } from '../platform/database/newest-first.ts';
import type { NewsItems } from '../platform/database/tables.ts';

export type Article = Insertable<NewsItems>;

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

/** Resolves to how many of them had a link that was not stored before. */
export async function insertNewArticles(db: Database, articles: Article[]): Promise<number> {
  if (articles.length === 0) return 0;
  const added = await db
    .insertInto('newsItems')
    .values(articles)
    .onConflict((conflict) => conflict.column('url').doNothing())
    .returning('id')
    .execute();
  return added.length;
}
