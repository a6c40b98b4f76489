import { inTransaction, type Context } from '../platform/context.ts';
import { forbidden, notFound, type Refusal } from '../platform/errors.ts';
import { canActFor, type Viewer } from '../platform/viewer.ts';
import { lockEvent, type EventRow } from './event-queries.ts';
import { selectEventView, type EventView } from './event-view-queries.ts';

type EventWork<Result> = (context: Context, event: EventView) => Promise<Result>;

export function eventNotFound(): Refusal {
  return notFound('This event isn’t available.');
}

/** Whoever published an official event is not its host: it belongs to their organization. */
export function isHost(userId: string, event: EventRow): boolean {
  return event.partnerId === null && event.hostId === userId;
}

export function canManage(viewer: Viewer, event: EventRow): boolean {
  return event.partnerId ? canActFor(viewer, event.partnerId) : isHost(viewer.id, event);
}

function requireManager(viewer: Viewer, event: EventRow): void {
  if (canManage(viewer, event)) return;
  throw forbidden(`Only the ${event.partnerId ? 'organizers' : 'host'} can do this.`);
}

export async function findEvent({ db }: Context, viewer: Viewer, id: string): Promise<EventView> {
  const event = await selectEventView(db, viewer.id, id);
  if (!event) throw eventNotFound();
  return event;
}

export async function findManagedEvent(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<EventView> {
  const event = await findEvent(context, viewer, id);
  requireManager(viewer, event);
  return event;
}

/** Runs the work in a transaction, during which nobody else can change the event or its guests. */
export function withEvent<Result>(
  context: Context,
  viewer: Viewer,
  id: string,
  work: EventWork<Result>,
): Promise<Result> {
  return inTransaction(context, async (context) => {
    // Two statements, so that the counts are read after any wait for the lock.
    await lockEvent(context.db, id);
    return work(context, await findEvent(context, viewer, id));
  });
}

export function withManagedEvent<Result>(
  context: Context,
  viewer: Viewer,
  id: string,
  work: EventWork<Result>,
): Promise<Result> {
  return withEvent(context, viewer, id, (context, event) => {
    requireManager(viewer, event);
    return work(context, event);
  });
}
