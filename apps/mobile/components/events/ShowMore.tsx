import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/ui/Spinner';
import { TextButton } from '@/components/ui/TextButton';
import type { PagedRead } from '@/hooks/server/use-read';

/** Pages on a short list that sits inside a scrolling screen. */
export function ShowMore({ read }: { read: PagedRead<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (read.isLoadingMore) return <Spinner />;
  return read.hasMore && <TextButton label={t('events.showMore')} onPress={read.loadMore} />;
}
