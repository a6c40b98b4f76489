import { bodyOf } from './client.ts';

export const block = async (blocker, blocked) =>
  bodyOf(await blocker.put(`/me/blocks/${blocked.id}`));

export const unblock = async (blocker, blocked) =>
  bodyOf(await blocker.delete(`/me/blocks/${blocked.id}`));

/** Resolves to the reply, refusal or not. */
export const flag = (reporter, targetType, target, fields = {}) =>
  reporter.post('/flags', { targetType, targetId: target.id, reason: 'Spam or a scam', ...fields });

export const newFlag = async (...args) => bodyOf(await flag(...args));
