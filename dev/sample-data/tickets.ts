import type { Context } from '@wagabout/api/platform/context';
import { answerTicket, openTicket } from '@wagabout/api/support/tickets';
import { actAs, HOUR, minutesAgo } from './acting.ts';

export async function addTickets(context: Context): Promise<void> {
  const hoursAgo = (hours: number): Context => minutesAgo(context, hours * HOUR);

  const { id } = await openTicket(hoursAgo(100), await actAs(context, 'Sam'), {
    category: 'suggestion',
    message: 'Could I hide Biscuit for a few weeks while he recovers from surgery?',
  });
  const reply = 'You can. Open My dogs, tap Biscuit and turn off Show in Nearby. Get well soon!';
  await answerTicket(hoursAgo(96), await actAs(context, 'Morgan'), id, reply);

  await openTicket(hoursAgo(27), await actAs(context, 'Elena'), {
    category: 'feedback',
    message: 'Koda has two running partners now. Thank you!',
  });
  await openTicket(hoursAgo(3), await actAs(context, 'Marcus'), {
    category: 'issue',
    message: 'I added the same cafe twice by mistake. Can you remove one?',
  });
}
