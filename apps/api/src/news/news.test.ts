import { expect, test } from 'vitest';
import { allItems } from '../testing/client.ts';
import { setServerTime } from '../testing/controls.ts';
import { collectFrom, rssFeed, rssItem, whileServing } from '../testing/feeds.ts';
import { signIn } from '../testing/owners.ts';
import { serverForTests } from '../testing/server.ts';
import { hoursFromNow } from '../testing/times.ts';
import { downloadFeed } from './download-feed.ts';

serverForTests();

async function newsFrom(...feeds) {
  await collectFrom(...feeds);
  return allItems(await signIn(), '/news');
}

const articleFrom = async (item) => (await newsFrom(rssFeed([rssItem(item)])))[0];

const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Good Dog</title><entry>
  <title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">A <b>calm</b> crate</div></title>
  <link href="https://good.example/crate"/><updated>2025-03-02T08:00:00Z</updated>
</entry></feed>`;

test('lists articles from RSS and Atom feeds, newest first', async () => {
  const rss = rssFeed([rssItem({ more: '<pubDate>Sat, 01 Mar 2025 09:00:00 -0600</pubDate>' })]);

  expect(await newsFrom(rss, ATOM_FEED)).toMatchObject([
    { title: 'A calm crate', source: 'Good Dog', url: 'https://good.example/crate' },
    { source: 'The Daily Bark', publishedAt: '2025-03-01T15:00:00.000Z' },
  ]);
});

const dated = (day) => `<pubDate>${day} Mar 2025 09:00 GMT</pubDate>`;

test.each([
  ['unchanged', {}],
  [
    'retitled, with tracking tags',
    { title: 'Walking', link: 'https://bark.example/leash?utm_source=rss&amp;fbclid=1' },
  ],
  ['under another link', { title: 'Loose-Leash Walking', link: 'https://relay.example/?id=7' }],
])('an article that comes again %s is listed once', async (_how, again) => {
  await collectFrom(rssFeed([rssItem({ more: dated(1) })]));

  expect(await newsFrom(rssFeed([rssItem({ more: dated(1), ...again })]))).toHaveLength(1);
});

test('an article that one feed carries twice is listed once', async () => {
  expect(await newsFrom(rssFeed([rssItem(), rssItem()]))).toHaveLength(1);
});

test('a column that reuses its headline is listed each time', async () => {
  const issues = [1, 8].map((day) =>
    rssItem({ title: 'Dog of the week', link: `https://bark.example/${day}`, more: dated(day) }),
  );

  expect(await newsFrom(rssFeed(issues))).toHaveLength(2);
});

test.each([
  [89, 2],
  [91, 1],
])('%i days after one of two articles left its feed, %i are listed', async (days, count) => {
  await collectFrom(rssFeed(), ATOM_FEED);
  await setServerTime(hoursFromNow(days * 24));

  expect(await newsFrom(rssFeed())).toHaveLength(count);
});

test.each([
  ['answers with an error', (response) => response.writeHead(500).end(ATOM_FEED)],
  ['hangs up', (response) => response.destroy()],
  ['is a web page', '<html><body>We moved</body></html>'],
  ['is over 5 MB', ATOM_FEED + ' '.repeat(5 * 1024 * 1024)],
])('a feed that %s adds nothing and stops no other', async (_trait, feed) => {
  expect(await newsFrom(feed, rssFeed())).toMatchObject([{ source: 'The Daily Bark' }]);
});

test('gives up on a feed that never ends', async () => {
  const download = whileServing([(response) => response.write('<rss>')], ([url]) =>
    downloadFeed(url, 100),
  );

  await expect(download).rejects.toThrow(/timeout/);
});

test.each([
  ['&lt;b&gt;Dogs&lt;/b&gt; &amp;amp; cats', 'Dogs & cats'],
  ['<![CDATA[<a href="/x">Rex</a>&#8217;s\n  day<script>bark()</script>]]>', 'Rex’s day'],
  ['Puppies &lt; 8 weeks', 'Puppies < 8 weeks'],
])('the title %j reads %j', async (title, plain) => {
  expect((await articleFrom({ title })).title).toBe(plain);
});

test.each([{ link: 'javascript:alert(1)' }, { link: '' }, { title: ' ' }])(
  'leaves out an entry with %j',
  async (item) => {
    const news = await newsFrom(
      rssFeed([rssItem(item), rssItem({ link: 'https://bark.example/ok' })]),
    );

    expect(news).toMatchObject([{ url: 'https://bark.example/ok' }]);
  },
);

test.each([
  [
    '<media:content url="https://bark.example/a.jpg" medium="image"/>',
    'https://bark.example/a.jpg',
  ],
  ['<enclosure url="https://bark.example/b.jpg" type="image/jpeg"/>', 'https://bark.example/b.jpg'],
  ['<enclosure url="http://bark.example/c.jpg" type="image/jpeg"/>', 'https://bark.example/c.jpg'],
  ['<enclosure url="file:///c.jpg" type="image/jpeg"/>', null],
])('the picture of %s is %s', async (more, imageUrl) => {
  expect((await articleFrom({ more })).imageUrl).toBe(imageUrl);
});

test.each(['', 'soon', '1 Jan 2099 00:00 GMT', '1 Jan 1970 00:00 GMT'])(
  'an article dated %j takes the time of collection',
  async (date) => {
    const before = Date.now();

    const { publishedAt } = await articleFrom({ more: `<pubDate>${date}</pubDate>` });

    expect(Date.parse(publishedAt)).toBeGreaterThanOrEqual(before);
    expect(Date.parse(publishedAt)).toBeLessThanOrEqual(Date.now());
  },
);

const accented = (encoding) => rssFeed([rssItem({ title: 'Cão à solta' })], encoding);

test.each([
  ['UTF-8', accented('UTF-8')],
  ['ISO-8859-1, named in the XML', Buffer.from(accented('ISO-8859-1'), 'latin1')],
  ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${accented('UTF-16')}`, 'utf16le')],
  [
    'ISO-8859-1, named in the header',
    (response) =>
      response
        .writeHead(200, { 'content-type': 'text/xml; charset=ISO-8859-1' })
        .end(Buffer.from(accented('UTF-8'), 'latin1')),
  ],
])('accents survive in %s', async (_encoding, feed) => {
  expect(await newsFrom(feed)).toMatchObject([{ title: 'Cão à solta' }]);
});
