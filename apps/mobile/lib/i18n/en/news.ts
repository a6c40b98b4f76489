export const news = {
  title: 'News',
  empty: 'No articles yet',
  emptyDetail: 'New ones are collected every day. Check back tomorrow.',
} as const;
