import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';

type Moment = Date | string | number;

/** "0.8 km", "3 km", "1,204 km" */
export function formatKm(km: number): string {
  return t('common.km', { km: Number(km.toFixed(km < 100 ? 1 : 0)) });
}

/** "Park · 0.8 km", leaving out the parts that are missing. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "9:20 AM" */
export function formatTimeOfDay(moment: Moment): string {
  return format(moment, 'p');
}

/** "May 4, 2023" */
export function formatDate(moment: Moment): string {
  return format(moment, 'PP');
}

/** "9:20 AM" today, and "Mar 3, 9:20 AM" on another day. */
export function formatMoment(moment: Moment): string {
  return isToday(moment) ? formatTimeOfDay(moment) : format(moment, 'MMM d, p');
}

/** The short stamp at the end of a row: "9:20 AM", "Yesterday", "Feb 12". */
export function formatStamp(moment: Moment): string {
  if (isToday(moment)) return formatTimeOfDay(moment);
  if (isYesterday(moment)) return t('common.yesterday');
  return isThisYear(moment) ? format(moment, 'MMM d') : formatDate(moment);
}

/** "3 days ago" */
export function formatAgo(moment: Moment): string {
  if (differenceInMinutes(Date.now(), moment) < 1) return t('common.justNow');
  return formatDistanceToNowStrict(moment, { addSuffix: true });
}
