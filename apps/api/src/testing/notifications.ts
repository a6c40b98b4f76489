import { allItems } from './client.ts';

/** Newest first, and without chat messages. */
export const activityOf = (owner) => allItems(owner, '/notifications');

/** What no phone has shown yet, chat messages included. */
export const unshownOf = (owner) => allItems(owner, '/notifications/unshown');

/** Those of one kind, oldest first. */
export const noticesOf = async (owner, kind) =>
  (await activityOf(owner)).filter((notice) => notice.kind === kind).reverse();
