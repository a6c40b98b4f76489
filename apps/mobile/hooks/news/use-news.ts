import { newsEndpoints, type NewsItem } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useNews(): PagedRead<NewsItem> {
  return usePagedRead(newsEndpoints.list, { query: {} }, { keepOffline: true });
}
