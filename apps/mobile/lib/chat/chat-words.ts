import type { Conversation, Message } from '@wagabout/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { t } from 'i18next';
import { formatStamp, formatTimeOfDay, joinDetails } from '@/lib/format';

const RUN_ENDS_AFTER_MINUTES = 5;

export function nameOf({ otherOwner }: Conversation): string {
  return otherOwner?.displayName ?? t('common.deletedUser');
}

export function unreadInWords(unread: number): { text?: string } {
  return { text: unread > 0 ? t('chat.unread', { number: unread }) : undefined };
}

export function dayOf({ createdAt }: Message): string {
  return isToday(createdAt) ? t('chat.today') : formatStamp(createdAt);
}

/** The time that goes under a message, when it ends a run from one sender. */
export function timeUnder(
  { senderId, createdAt }: Message,
  next: Message | undefined,
  isMine: boolean,
): string | null {
  const runGoesOn =
    next?.senderId === senderId &&
    differenceInMinutes(next.createdAt, createdAt) < RUN_ENDS_AFTER_MINUTES;
  return runGoesOn
    ? null
    : joinDetails(formatTimeOfDay(createdAt), isMine && t('chat.status.sent'));
}
