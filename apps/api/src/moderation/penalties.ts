import type { FlagTargetType, StaffActionKind } from '@wagabout/contract';
import { compact } from 'es-toolkit';
import { takeDownDog } from '../dogs/take-down.ts';
import { takeDownEvent } from '../events/removals/take-down.ts';
import { notify } from '../notifications/notify.ts';
import { selectStaffIds } from '../partners/partner-queries.ts';
import { takeDownPlace } from '../places/take-down.ts';
import type { Context } from '../platform/context.ts';
import type { Viewer } from '../platform/viewer.ts';
import { takeDownReport } from '../reports/take-down.ts';
import { recordStaffAction } from './staff-actions.ts';
import type { Target } from './target-queries.ts';

interface Penalty {
  kind: StaffActionKind;
  headline(title: string): string;
  takeDown?(context: Context, id: string): Promise<void>;
}

const PENALTIES: Record<FlagTargetType, Penalty> = {
  dog: {
    kind: 'dog_removed',
    headline: (name) => `Staff removed ${name}’s profile`,
    takeDown: takeDownDog,
  },
  place: {
    kind: 'place_removed',
    headline: (name) => `Staff removed ${name} from the map`,
    takeDown: takeDownPlace,
  },
  event: {
    kind: 'event_removed',
    headline: (title) => `Staff removed your event, ${title}`,
    takeDown: takeDownEvent,
  },
  report: {
    kind: 'report_removed',
    headline: (title) => `Staff removed your ${title.toLowerCase()} report`,
    takeDown: takeDownReport,
  },
  user: { kind: 'owner_warned', headline: () => 'A warning from Wagabout' },
};

/** Removes the target, or warns it if it is an owner, and tells its author or organizers why. */
export async function penalize(
  context: Context,
  viewer: Viewer,
  target: Target,
  reason: string,
): Promise<void> {
  const { title, authorId, partnerId } = target;
  const penalty = PENALTIES[target.targetType];
  await penalty.takeDown?.(context, target.id);
  await notify(context, {
    to: partnerId ? await selectStaffIds(context.db, partnerId) : compact([authorId]),
    kind: 'moderation',
    title: penalty.headline(title),
    body: reason,
    subject: null,
  });
  await recordStaffAction(context, viewer, penalty.kind, { title, ownerId: authorId, reason });
}
