import { directionsEndpoints, distanceKm, type Place } from '@wagabout/contract';
import { useTranslation } from 'react-i18next';
import { useWhereabouts } from '@/hooks/map/use-origin';
import { useRead } from '@/hooks/server/use-read';
import { formatKm } from '@/lib/format';

/** "0.8 km north", or "0.8 km" until the server has said which way. */
export function useDistanceWords({ point, name }: Place): string {
  const { t } = useTranslation();
  const distance = formatKm(distanceKm(useWhereabouts(), point));
  const heading = useRead(directionsEndpoints.get, { query: { ...point, name } }).data?.heading;
  return heading ? t(`map.heading.${heading}`, { distance }) : distance;
}
