import { listOwnDogs } from '@wagabout/api/dogs/own-dogs';
import type { Context } from '@wagabout/api/platform/context';
import { sendWag } from '@wagabout/api/wags/wags';
import { actAs, HOUR, minutesAgo } from './acting.ts';

// Sam and Priya have not wagged at each other, which leaves that to try.
const WAGS: [from: string, to: string, hoursAgo: number][] = [
  ['Sam', 'Elena', 76],
  ['Elena', 'Sam', 73],
  ['Priya', 'Caleb', 52],
  ['Caleb', 'Priya', 50],
  ['Sam', 'Andre', 30],
  ['Mei', 'Sam', 21],
  ['Luis', 'Priya', 5],
  ['Jordan', 'Sam', 1],
];

export async function addWags(context: Context): Promise<void> {
  for (const [from, to, hoursAgo] of WAGS) {
    const sender = await actAs(context, from);
    const { items: dogs } = await listOwnDogs(context, await actAs(context, to));
    for (const dog of dogs) await sendWag(minutesAgo(context, hoursAgo * HOUR), sender, dog.id);
  }
}
