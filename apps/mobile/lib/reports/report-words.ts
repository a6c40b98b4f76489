import type { Report } from '@wagabout/contract';
import { t } from 'i18next';
import { formatAgo, formatDate } from '@/lib/format';

/** "Golden Retriever, male, large." */
export function describeDog({ breed, sex, size }: NonNullable<Report['dog']>): string {
  const traits = {
    sex: t(`myDogs.sex.${sex}`).toLowerCase(),
    size: t(`myDogs.size.${size}`).toLowerCase(),
  };
  return t('reports.dogDetails', { breed: breed || t('reports.unknownBreed'), ...traits });
}

/** "Last seen 40 minutes ago" */
export function describeSighting({ type, lastSeenAt }: Report): string {
  return t(`reports.seen.${type}`, { ago: formatAgo(lastSeenAt) });
}

/** "Expires Mar 3, 2027", or null once it is resolved. */
export function describeExpiry({ status, expiresAt }: Report): string | null {
  return status === 'resolved'
    ? null
    : t(`reports.expiry.${status}`, { date: formatDate(expiresAt) });
}
