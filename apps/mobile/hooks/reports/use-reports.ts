import { reportEndpoints, type Report } from '@wagabout/contract';
import { useAccount } from '@/hooks/account/use-account';
import { useReloadOnReturn } from '@/hooks/app/use-reload-on-return';
import { useFrame } from '@/hooks/server/use-frame';
import { usePagedRead, useRead, type PagedRead, type Read } from '@/hooks/server/use-read';
import { useRefresh } from '@/hooks/server/use-write';
import { isRefusal } from '@/lib/api/api-error';
import { REPORT_READS } from '@/lib/cache/outdated-reads';

/** The owner's own reports, wherever they are, and then everyone else's nearby. */
function useListedReports({ enabled }: { enabled: boolean }): PagedRead<Report> {
  const account = useAccount();
  const options = { enabled, keepOffline: true };
  const mine = usePagedRead(reportEndpoints.mine, {}, options);
  const nearby = usePagedRead(reportEndpoints.nearby, { query: {} }, options);
  const others = nearby.data?.filter((report) => report.reporterId !== account.id);

  return {
    ...nearby,
    data: mine.data && others && [...mine.data, ...others],
    error: nearby.error ?? mine.error,
    refresh: () => Promise.all([mine.refresh(), nearby.refresh()]),
  };
}

/** Read again at each visit to the tab, since nothing tells the phone that a dog is home. */
export function useAlerts(): PagedRead<Report> {
  const refresh = useRefresh();
  useFrame('notification.new', ({ kind }) => {
    if (kind === 'alert' || kind === 'moderation') refresh(REPORT_READS);
  });
  useReloadOnReturn(REPORT_READS);
  return useListedReports({ enabled: true });
}

/** Shows the list's copy until the server answers, so that a report also opens offline. */
export function useReport(id: string): Read<Report> {
  const read = useRead(reportEndpoints.get, { params: { id } });
  const listed = useListedReports({ enabled: false });
  if (read.data || isRefusal(read.error)) return read;
  return {
    ...read,
    data: listed.data?.find((report) => report.id === id),
    updatedAt: listed.updatedAt,
  };
}
