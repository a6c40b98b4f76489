import type { NewsItem, Page, PageQuery } from '@wagabout/contract';
import type { Context } from '../platform/context.ts';
import { toPage } from '../platform/database/paging.ts';
import { selectNews } from './news-queries.ts';

export async function listNews({ db }: Context, { cursor }: PageQuery): Promise<Page<NewsItem>> {
  return toPage(
    await selectNews(db, cursor),
    (row) => ({ ...row, publishedAt: row.publishedAt.toISOString() }),
    (row) => [row.publishedAt, row.id],
  );
}
