import { bodyOf, signedOut } from './client.ts';

const control = async (name, body = {}) => bodyOf(await signedOut.post(`/test/${name}`, body));

/** Empties the database, and puts the clock and the rate limits back. */
export const resetServer = () => control('reset');

/** Sets the server's clock, which runs on from there. */
export const setServerTime = (instant) => control('setTime', { instant });

/** While it is down, PostgreSQL turns away every connection that a request asks for. */
export const setDatabaseDown = (isDown) => control('setDatabaseDown', { isDown });

/** Runs a scheduled job now. */
export const runJob = (name) => control('runJob', { name });

/** Runs every queued job to its end. Nothing runs them in a test otherwise. */
export const finishJobs = () => control('finishJobs');

export const giveRole = (owner, role, partnerName) =>
  control('grantRole', { userId: owner.id, role, partnerName });

export const markSuspended = (owner, reason = 'Spam') =>
  control('suspend', { userId: owner.id, reason });

/** Runs the daily job as if NEWS_FEEDS named these addresses. */
export const collectNews = (feeds) => control('collectNews', { feeds });

/** Adds more messages than the rate limit would let through, and tells no socket of them. */
export const addHistory = (sender, conversation, count) =>
  control('fillConversation', { conversationId: conversation.id, senderId: sender.id, count });

/** Adds a "Dog park" at each point, more than the rate limit would let through. */
export const addParksAt = (points, sourceCredit) => control('addParks', { points, sourceCredit });
