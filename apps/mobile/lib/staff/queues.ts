import { MODERATION_LIMITS, type WaitingCounts } from '@wagabout/contract';
import { t } from 'i18next';

export const QUEUES = ['places', 'edits', 'flagged'] as const;
export type Queue = (typeof QUEUES)[number];

/** Imported places are left out, or one large file would keep the badge lit for good. */
export function countToModerate({ pendingPlaces, suggestedEdits, flagged }: WaitingCounts): number {
  return pendingPlaces + suggestedEdits + flagged;
}

function lengthOf(queue: Queue, counts: WaitingCounts): number {
  return {
    places: counts.pendingPlaces + counts.importedPlaces,
    edits: counts.suggestedEdits,
    flagged: counts.flagged,
  }[queue];
}

export function firstQueueWithWork(counts: WaitingCounts): Queue {
  return QUEUES.find((queue) => lengthOf(queue, counts) > 0) ?? 'places';
}

/** "Places", "Places (2)", "Places (100+)" */
export function queueLabel(queue: Queue, counts: WaitingCounts): string {
  const label = t(`staff.moderation.queue.${queue}`);
  const count = lengthOf(queue, counts);
  const amount = count < MODERATION_LIMITS.count ? String(count) : `${MODERATION_LIMITS.count}+`;
  return count === 0 ? label : t('staff.counted', { label, amount });
}
