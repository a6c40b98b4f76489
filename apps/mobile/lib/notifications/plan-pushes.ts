import { NOTIFICATION_TOGGLES, type Notification } from '@wagabout/contract';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { t } from 'i18next';
import type { Push, PushTopic } from '@/services/push';
import { destinationOf, type Destination } from './destination';

const MAX_AT_ONCE = 4;

export interface PlannedPush extends Push {
  data: Destination;
  photoKey: string | null;
}

function topicOf(id: PushTopic): Push['topic'] {
  return { id, name: t(`notifications.topics.${id}`) };
}

function toPush(notification: Notification): PlannedPush {
  const { id, kind, title, body, subject, photoKey } = notification;
  return {
    // A chat has one push, under the chat's id, which holds its latest message.
    id: kind === 'message' && subject ? subject.id : id,
    topic: topicOf(NOTIFICATION_TOGGLES[kind] ?? 'general'),
    title,
    body,
    photoKey: kind === 'alert' ? photoKey : null,
    data: destinationOf(notification) ?? { type: 'inbox', segment: 'activity' },
  };
}

function summaryOf(pushes: Push[]): PlannedPush {
  const areAllChats = pushes.every(({ topic }) => topic.id === 'messages');
  return {
    id: 'summary',
    topic: topicOf('general'),
    title: t('notifications.summary.title'),
    body: t('notifications.summary.body', { count: pushes.length }),
    photoKey: null,
    data: { type: 'inbox', segment: areAllChats ? 'messages' : 'activity' },
  };
}

/**
 * Takes notifications newest first, and gives the pushes to show in turn: the most pressing comes
 * last, to end up on top. A long backlog is cut to a few, with one that counts the rest.
 */
export function planPushes(notifications: Notification[]): PlannedPush[] {
  const alertsFirst = partition(notifications, ({ kind }) => kind === 'alert').flat();
  const pushes = uniqBy(alertsFirst.map(toPush), ({ id }) => id);
  if (pushes.length <= MAX_AT_ONCE) return pushes.reverse();

  const kept = pushes.slice(0, MAX_AT_ONCE - 1);
  return [summaryOf(pushes.slice(kept.length)), ...kept.reverse()];
}
