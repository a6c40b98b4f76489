import { Command } from 'commander';
import { readSettingsOrExit, serverSettingsSchema } from '../platform/settings.ts';
import { withDatabase } from './with-database.ts';

export const collectNewsCommand = new Command('collect-news')
  .description('read the feeds in NEWS_FEEDS now, as the server does each day')
  .action(async () => {
    const { NEWS_FEEDS } = readSettingsOrExit(serverSettingsSchema.pick({ NEWS_FEEDS: true }));
    if (NEWS_FEEDS.length === 0) return console.log('NEWS_FEEDS names no feed.');

    const { collectNews } = await import('../news/collect.ts');
    const outcomes = await withDatabase((context) => collectNews(context, NEWS_FEEDS));
    for (const { url, added, problem } of outcomes) {
      if (problem) console.error(`${url}: not read (${problem})`);
      else console.log(`${url}: ${added} new`);
    }
    if (outcomes.every(({ problem }) => problem)) throw new Error('No feed could be read.');
  });
