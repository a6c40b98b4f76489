import {
  SKIPPED_TIME_MESSAGE,
  offerFieldsSchema,
  toInstant,
  toWallClock,
} from '@wagabout/contract';
import type { Offer, WallClock } from '@wagabout/contract';
import { addMonths } from 'date-fns/addMonths';
import { startOfHour } from 'date-fns/startOfHour';
import { z } from 'zod';

function phoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

const phoneTimeSchema = z
  .custom<WallClock>()
  .transform((clock) => toInstant(clock, phoneTimeZone())?.toISOString())
  .pipe(z.string(SKIPPED_TIME_MESSAGE));

/** An offer's fields, with its times as the phone's own clock shows them. */
export const offerFormSchema = offerFieldsSchema.extend({
  startsAt: phoneTimeSchema,
  endsAt: phoneTimeSchema,
});
export type OfferForm = z.input<typeof offerFormSchema>;

export function toOfferForm(offer: Offer | undefined): OfferForm {
  const thisHour = startOfHour(Date.now());
  return {
    title: offer?.title ?? '',
    body: offer?.body ?? '',
    code: offer?.code ?? '',
    link: offer?.link ?? '',
    startsAt: toWallClock(offer?.startsAt ?? thisHour, phoneTimeZone()),
    endsAt: toWallClock(offer?.endsAt ?? addMonths(thisHour, 1), phoneTimeZone()),
  };
}
