import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectNews } from './controls.ts';

export const rssItem = ({
  title = 'Loose-leash walking',
  link = 'https://bark.example/leash',
  more = '',
} = {}) => `<item><title>${title}</title><link>${link}</link>${more}</item>`;

export const rssFeed = (items = [rssItem()], encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>
  <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/">
    <channel><title>The Daily Bark</title>${items.join('')}</channel>
  </rss>`;

/** Serves each feed on loopback while the work runs. A feed is its content, or a function that answers. */
export async function whileServing(feeds, work) {
  const server = createServer((request, response) => {
    const feed = feeds[Number(request.url.slice(1))];
    if (typeof feed === 'function') feed(response);
    else response.end(feed);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    return await work(
      feeds.map((_, index) => `http://127.0.0.1:${server.address().port}/${index}`),
    );
  } finally {
    server.close();
    server.closeAllConnections();
  }
}

/** Runs the daily job over these feeds. */
export const collectFrom = (...feeds) => whileServing(feeds, collectNews);
