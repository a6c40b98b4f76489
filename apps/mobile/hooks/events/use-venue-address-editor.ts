import { EVENT_LIMITS, line, pointSchema } from '@wagabout/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { useStack } from '@/hooks/app/use-stack';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import type { Venue } from '@/lib/events/event-draft';
import { useVenues } from './use-venues';

const spotSchema = z
  .object({
    venueName: line(EVENT_LIMITS.venueName),
    address: line(EVENT_LIMITS.address),
    point: pointSchema
      .nullable()
      .pipe(z.object(pointSchema.shape, { error: () => t('events.venue.needsPoint') })),
  })
  .refine(({ venueName, address }) => venueName || address, {
    path: ['venueName'],
    error: () => t('events.venue.needsWords'),
  });

type VenueAddressEditor = Editor<z.input<typeof spotSchema>, z.output<typeof spotSchema>>;

/** Edits a venue that is not a place on the map, and hands it back to the Event editor. */
export function useVenueAddressEditor(current: Venue | null): VenueAddressEditor {
  const stack = useStack();
  const venues = useVenues();
  const spot = current?.placeId ? null : current;
  return useEditor({
    schema: spotSchema,
    defaults: {
      venueName: spot?.venueName ?? '',
      address: spot?.address ?? '',
      point: spot?.point ?? null,
    },
    save: (fields) => venues.atAddress(fields),
    onSaved: (venue) => stack.popTo('EventEditor', { picked: { venue } }, { merge: true }),
  });
}
