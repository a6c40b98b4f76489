import { offerFieldsSchema, type Offer } from '@wagabout/contract';
import { addMonths } from 'date-fns/addMonths';
import { startOfHour } from 'date-fns/startOfHour';
import type { z } from 'zod';
import { phoneClockSchema, toPhoneClock } from '@/lib/phone-clock';

export const offerFormSchema = offerFieldsSchema.extend({
  startsAt: phoneClockSchema,
  endsAt: phoneClockSchema,
});
export type OfferForm = z.input<typeof offerFormSchema>;

export function toOfferForm(offer: Offer | undefined): OfferForm {
  const thisHour = startOfHour(Date.now());
  return {
    title: offer?.title ?? '',
    body: offer?.body ?? '',
    code: offer?.code ?? '',
    link: offer?.link ?? '',
    startsAt: toPhoneClock(offer?.startsAt ?? thisHour),
    endsAt: toPhoneClock(offer?.endsAt ?? addMonths(thisHour, 1)),
  };
}
