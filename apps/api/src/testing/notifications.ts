import { allItems } from './client.ts';

/** Newest first, and without chat messages. */
export const activityOf = (owner) => allItems(owner, '/notifications');

/** What no phone has shown yet, chat messages included. */
export const unshownOf = (owner) => allItems(owner, '/notifications/unshown');
