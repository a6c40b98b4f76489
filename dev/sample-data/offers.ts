import { addOffer } from '@wagabout/api/offers/offers';
import type { Context } from '@wagabout/api/platform/context';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { actAs } from './acting.ts';

const OFFERS = [
  {
    by: 'Morgan',
    days: [-2, 19],
    title: '20% off trail harnesses',
    body: 'Every size and color at Greenbelt Outfitters, online or in the store.',
    code: 'WAGTRAIL20',
    link: 'https://example.com/harnesses',
  },
  {
    by: 'Dana',
    days: [-6, 40],
    title: 'Free microchip check',
    body: 'Stop by the shelter on a Saturday. We’ll scan the chip and update your details.',
    code: 'CHIPCHECK',
  },
  {
    by: 'Morgan',
    days: [5, 35],
    title: 'Two baths for the price of one',
    body: 'Bring a friend’s dog to the self-wash at Suds & Tails.',
    code: 'TWOTUBS',
  },
  {
    by: 'Dana',
    days: [-30, -1],
    title: 'A bandana with every donation',
    body: 'Give any amount at the front desk and pick a color.',
  },
] as const;

export async function addOffers(context: Context): Promise<void> {
  const inDays = (days: number): string =>
    addDays(startOfHour(context.clock.now()), days).toISOString();
  for (const { by, days, ...fields } of OFFERS) {
    const period = { startsAt: inDays(days[0]), endsAt: inDays(days[1]) };
    await addOffer(context, await actAs(context, by), { ...fields, ...period });
  }
}
