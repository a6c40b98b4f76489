import {
  distanceKm,
  findDuplicate,
  placeFieldsSchema,
  placeSearchEndpoints,
} from '@wagabout/contract';
import type { Place, PlaceFields } from '@wagabout/contract';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSession } from '@/hooks/app/use-session';
import { useRead } from '@/hooks/server/use-read';

const draftSchema = placeFieldsSchema.pick({ name: true, category: true, point: true });

export interface Duplicate {
  placeId: string;
  message: string;
}

interface DuplicateCheck {
  duplicate: Duplicate | undefined;
  /** Looks once more, since Save can beat the warning, and asks the owner if there is one. */
  maySave(): Promise<boolean>;
}

export function useDuplicateCheck(
  control: Control<PlaceFields>,
  ownId: string | undefined,
): DuplicateCheck {
  const { t } = useTranslation();
  const { api } = useSession();
  const { confirm } = useOverlays();
  const [name, category, point] = useWatch({ control, name: ['name', 'category', 'point'] });
  const draft = draftSchema.safeParse({ name, category, point }).data;
  const request = { query: { ...point, category } };
  const neighbors = useRead(placeSearchEndpoints.nearest, request, {
    enabled: draft !== undefined,
    keepPrevious: true,
  });

  function duplicateAmong(places: Place[] = []): Duplicate | undefined {
    const twin =
      draft &&
      findDuplicate(
        draft,
        places.filter(({ id }) => id !== ownId),
      );
    if (!twin) return undefined;
    const meters = Math.round(distanceKm(twin.point, draft.point) * 1000);
    return {
      placeId: twin.id,
      message: t('places.duplicate.message', { name: twin.name, count: meters }),
    };
  }

  async function maySave(): Promise<boolean> {
    // An unfinished form or a lost connection is for the save itself to explain.
    const latest =
      draft && (await api.call(placeSearchEndpoints.nearest, request).catch(() => undefined));
    const duplicate = duplicateAmong(latest?.items);
    if (!duplicate) return true;
    return confirm({
      title: t('places.duplicate.title'),
      message: duplicate.message,
      confirmLabel: t('places.duplicate.save'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  return { duplicate: duplicateAmong(neighbors.data?.items), maySave };
}
