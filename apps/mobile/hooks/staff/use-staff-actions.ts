import { staffActionEndpoints, type StaffAction } from '@wagabout/contract';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';

export function useStaffActions(): PagedRead<StaffAction> {
  return usePagedRead(staffActionEndpoints.list, { query: {} });
}
