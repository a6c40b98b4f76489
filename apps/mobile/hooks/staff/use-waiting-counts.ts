import { useIsFocused } from '@react-navigation/native';
import { moderationEndpoints, type WaitingCounts } from '@wagabout/contract';
import { useRead } from '@/hooks/server/use-read';

const NOTHING_WAITING: WaitingCounts = {
  pendingPlaces: 0,
  importedPlaces: 0,
  suggestedEdits: 0,
  flagged: 0,
  openTickets: 0,
};

/** Read again whenever the screen comes to the front, since colleagues work the same queues. */
export function useWaitingCounts(): WaitingCounts {
  const enabled = useIsFocused();
  return useRead(moderationEndpoints.counts, {}, { enabled }).data ?? NOTHING_WAITING;
}
