import type { StaffActionKind } from '@wagabout/contract';
import { recordStaffAction } from '../moderation/staff-actions.ts';
import type { Context } from '../platform/context.ts';
import type { Viewer } from '../platform/viewer.ts';
import type { EventRow } from './event-queries.ts';

/** Records a change to an official event, except organizers' routine work on their own guest list. */
export async function recordIfOfficial(
  context: Context,
  viewer: Viewer,
  { partnerId, title }: EventRow,
  kind: StaffActionKind,
): Promise<void> {
  const isRoutine = kind === 'guests_changed' && partnerId === viewer.partnerId;
  if (partnerId && !isRoutine) await recordStaffAction(context, viewer, kind, { title });
}
