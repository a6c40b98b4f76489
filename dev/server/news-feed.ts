import path from 'node:path';
import { subHours } from 'date-fns/subHours';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { SERVER_URL } from './addresses.ts';

const SITE = '/sample-news';
export const NEWS_FEED_URL = `${SERVER_URL}${SITE}/feed.xml`;

type Article = [art: string, title: string, text: string];

// prettier-ignore
const ARTICLES: Article[] = [
  ['beagle', 'Let them sniff: the case for a slower walk', 'Pick one walk a day on which your dog sets the pace and the route.'],
  ['border-collie', 'Five rainy-day games for a busy brain', 'Start with a handful of kibble rolled up in a towel.'],
  ['corgi', 'How to plan a first play date', 'Meet on neutral ground, walk side by side, and stop while it is still fun.'],
  ['husky', 'Keeping a thick coat cool in a Texas summer', 'Go out at dawn, carry water and stay on the grass.'],
  ['labrador', 'Patio manners, one coffee at a time', 'Bring a mat, choose a quiet corner and keep the first visit short.'],
];

function toItem([art, title]: Article, index: number): string {
  return `<item>
    <title>${title}</title>
    <link>${SERVER_URL}${SITE}/${art}</link>
    <pubDate>${subHours(Date.now(), 1 + index * 17).toUTCString()}</pubDate>
    <enclosure url="${SERVER_URL}${SITE}/${art}.jpg" type="image/jpeg"/>
  </item>`;
}

/** Plays a news site, so that the real collector has a feed to read with no network. */
export function serveNewsFeed(app: FastifyInstance): void {
  const channel = `<channel><title>The Daily Bark</title>${ARTICLES.map(toItem).join('')}</channel>`;
  app.get(`${SITE}/feed.xml`, (_request, reply) =>
    reply.type('application/rss+xml').send(`<rss version="2.0">${channel}</rss>`),
  );

  for (const [art, title, text] of ARTICLES) {
    const drawing = path.join(import.meta.dirname, '../sample-data/art', `${art}.svg`);
    const page = `<!doctype html><meta name="viewport" content="width=device-width"><title>${title}</title><h1>${title}</h1><p>${text}</p>`;
    app.get(`${SITE}/${art}`, (_request, reply) => reply.type('text/html').send(page));
    app.get(`${SITE}/${art}.jpg`, (_request, reply) =>
      reply.type('image/jpeg').send(sharp(drawing).resize(320).jpeg()),
    );
  }
}
