import { parseFeed } from '@rowanmanning/feed-parser';
import { truncate } from 'es-toolkit/compat';
import { compile } from 'html-to-text';
import type { Article } from './news-queries.ts';

const LIMITS = { articles: 200, text: 300, link: 2000 };
const TRACKING_PARAMETER = /^(utm_.*|fbclid|gclid|mc_cid|mc_eid)$/i;

const htmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
  ],
});

function toPlainLine(html: string | null): string {
  const line = htmlToText(html ?? '').replace(/[\s\p{Cc}]+/gu, ' ');
  return truncate(line.trim(), { length: LIMITS.text, omission: '…' });
}

/** An http(s) link without its tracking, which would make one article look like several. */
function toWebLink(link: string | null | undefined, feedUrl: string): string | null {
  const url = link ? URL.parse(link, feedUrl) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;

  for (const name of [...url.searchParams.keys()]) {
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url.href.length <= LIMITS.link ? url.href : null;
}

/** Phones refuse plain http pictures, so ask for https, unless the feed itself came that way. */
function toPictureLink(link: string | undefined, feedUrl: string): string | null {
  const url = toWebLink(link, feedUrl);
  if (!url || new URL(url).origin === new URL(feedUrl).origin) return url;
  return url.replace(/^http:/, 'https:');
}

/** A future date would pin an article to the top, and 1970 is how some feeds say that they have none. */
function toSensibleDate(date: Date | null, now: Date): Date {
  return date && date.getUTCFullYear() > 1970 && date <= now ? date : now;
}

/** The entries of an RSS or Atom feed that have a title and a web link. */
export function readArticles(xml: string, feedUrl: string, now: Date): Article[] {
  const feed = parseFeed(xml);
  const source = toPlainLine(feed.title) || new URL(feedUrl).hostname;

  return feed.items.slice(0, LIMITS.articles).flatMap((item) => {
    const title = toPlainLine(item.title);
    const url = toWebLink(item.url, feedUrl);
    if (!title || !url) return [];

    const publishedAt = toSensibleDate(item.published ?? item.updated, now);
    return { title, source, url, imageUrl: toPictureLink(item.image?.url, feedUrl), publishedAt };
  });
}
