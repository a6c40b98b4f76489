import { moderationEndpoints, placeReviewEndpoints } from '@wagabout/contract';
import type { FlaggedItem, PendingPlace, SuggestedEdit } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { usePagedRead, type PagedRead } from '@/hooks/server/use-read';
import { useRefresh, useWrite } from '@/hooks/server/use-write';
import { PLACE_READS } from '@/lib/cache/outdated-reads';

interface PendingPlaces {
  queue: PagedRead<PendingPlace>;
  verify(place: PendingPlace): Promise<void>;
}

interface SuggestedEdits {
  queue: PagedRead<SuggestedEdit>;
  accept(edit: SuggestedEdit): Promise<void>;
  decline(edit: SuggestedEdit): Promise<void>;
}

interface FlaggedItems {
  queue: PagedRead<FlaggedItem>;
  dismiss(item: FlaggedItem): Promise<void>;
}

/** Pulling a queue to refresh also refreshes the counts above it. */
function useWithCounts<Item>(queue: PagedRead<Item>): PagedRead<Item> {
  const refreshReads = useRefresh();
  function refresh(): Promise<unknown> {
    refreshReads([moderationEndpoints.counts]);
    return queue.refresh();
  }
  return { ...queue, refresh };
}

export function usePendingPlaces(): PendingPlaces {
  const { t } = useTranslation();
  const { toast } = useOverlays();
  const queue = useWithCounts(usePagedRead(placeReviewEndpoints.pending, { query: {} }));
  const verifyPlace = useWrite(placeReviewEndpoints.verify, PLACE_READS);

  async function verify({ id, name }: PendingPlace): Promise<void> {
    await verifyPlace({ params: { id } });
    toast(t('staff.pending.verified', { name }));
  }

  return { queue, verify };
}

export function useSuggestedEdits(): SuggestedEdits {
  const { t } = useTranslation();
  const { confirm, toast } = useOverlays();
  const queue = useWithCounts(usePagedRead(placeReviewEndpoints.suggestedEdits, { query: {} }));
  const acceptEdit = useWrite(placeReviewEndpoints.acceptEdit, PLACE_READS);
  const declineEdit = useWrite(placeReviewEndpoints.declineEdit, PLACE_READS);

  async function accept({ id, place }: SuggestedEdit): Promise<void> {
    await acceptEdit({ params: { id } });
    toast(t('staff.edits.accepted', { name: place.name }));
  }

  async function decline({ id, place }: SuggestedEdit): Promise<void> {
    const confirmed = await confirm({
      title: t('staff.edits.decline.title'),
      message: t('staff.edits.decline.message', { name: place.name }),
      confirmLabel: t('staff.edits.decline.action'),
      destructive: true,
    });
    if (confirmed) await declineEdit({ params: { id } });
  }

  return { queue, accept, decline };
}

export function useFlaggedItems(): FlaggedItems {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const queue = useWithCounts(usePagedRead(moderationEndpoints.flagged, { query: {} }));
  const dismissFlags = useWrite(moderationEndpoints.dismiss, PLACE_READS);

  async function dismiss({
    targetType,
    id,
    title,
    flagCount,
    lastFlaggedAt,
  }: FlaggedItem): Promise<void> {
    const confirmed = await confirm({
      title: t('staff.flagged.dismiss.title', { count: flagCount }),
      message: t('staff.flagged.dismiss.message', { name: title }),
      confirmLabel: t('staff.flagged.dismiss.action'),
    });
    if (!confirmed) return;
    await dismissFlags({ params: { targetType, id }, body: { through: lastFlaggedAt } });
  }

  return { queue, dismiss };
}
