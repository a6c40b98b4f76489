import { AMENITY_LABELS, idSchema } from '@wagabout/contract';
import { capitalize } from 'es-toolkit';
import { renderNotice, renderPage } from '../pages/render-page.ts';
import type { Context } from '../platform/context.ts';
import type { FileReply } from '../platform/http/route.ts';
import { selectPlace } from './place-queries.ts';
import { toPlace } from './place-rows.ts';

export async function getPlacePage({ db, settings }: Context, id: string): Promise<FileReply> {
  const row = idSchema.safeParse(id).success ? await selectPlace(db, id) : undefined;
  if (!row?.listed) {
    return renderNotice(settings, {
      title: 'This place isn’t on the map',
      description: 'Open Wagabout to find other places that welcome dogs.',
      status: 404,
    });
  }

  const place = toPlace(row);
  return renderPage(settings, {
    template: 'place',
    title: place.name,
    description: [capitalize(place.category), place.address].filter(Boolean).join(' · '),
    data: { place, amenities: place.amenities.map((amenity) => AMENITY_LABELS[amenity]) },
    appPath: `p/${place.id}`,
  });
}
