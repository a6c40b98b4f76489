import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedRead } from '@/hooks/server/use-read';
import { Spinner } from './Spinner';
import { TextButton } from './TextButton';

/** Pages on a short list that sits inside a scrolling screen. */
export function ShowMore({ read }: { read: PagedRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (read.isLoadingMore) return <Spinner />;
  return read.hasMore && <TextButton label={t('common.showMore')} onPress={read.loadMore} />;
}
