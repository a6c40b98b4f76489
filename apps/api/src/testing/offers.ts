import { bodyOf } from './client.ts';
import { hoursFromNow } from './times.ts';

/** An offer that started two days ago and has a week to run. */
export const offerFields = (fields) => ({
  title: '20% off harnesses',
  body: 'Every size and color.',
  startsAt: hoursFromNow(-48),
  endsAt: hoursFromNow(7 * 24),
  ...fields,
});

export const newOffer = async (staff, fields) =>
  bodyOf(await staff.post('/staff/offers', offerFields(fields)));
