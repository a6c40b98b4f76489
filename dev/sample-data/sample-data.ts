import { inTransaction, type Context } from '@wagabout/api/platform/context';
import { addChats } from './chats.ts';
import { addEvents } from './events.ts';
import { addFlags } from './flags.ts';
import { addOffers } from './offers.ts';
import { addOwners } from './owners.ts';
import { addPartnerPages } from './partners.ts';
import { addPlaces } from './places.ts';
import { addReports } from './reports.ts';
import { addTickets } from './tickets.ts';
import { addWags } from './wags.ts';

/** Fills an empty database through the server's own rules, so it holds only what owners could. */
export function addSampleDataOnce(context: Context): Promise<void> {
  return inTransaction(context, async (context) => {
    const someone = await context.db.selectFrom('users').select('id').limit(1).executeTakeFirst();
    if (someone) return;

    await addOwners(context);
    await addReports(context);
    await addOffers(context);
    await addTickets(context);
    await addChats(context);
    await addWags(context);
    await addPlaces(context);
    await addPartnerPages(context);
    await addEvents(context);
    await addFlags(context);
  });
}
