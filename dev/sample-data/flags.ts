import { updateAccount } from '@wagabout/api/accounts/accounts';
import { openConversation } from '@wagabout/api/chat/conversations';
import { sendMessage } from '@wagabout/api/chat/sending';
import { editDog, listOwnDogs } from '@wagabout/api/dogs/own-dogs';
import { suspendOwner } from '@wagabout/api/moderation/suspensions';
import type { Context } from '@wagabout/api/platform/context';
import { raiseFlag } from '@wagabout/api/safety/flags';
import type { FlagFields } from '@wagabout/contract';
import { invariant } from 'es-toolkit';
import { actAs, minutesAgo } from './acting.ts';
import { CITY, DOWNTOWN } from './city.ts';
import { placeIdOf } from './places.ts';

async function flagAs(
  context: Context,
  name: string,
  minutes: number,
  flag: FlagFields,
): Promise<void> {
  await raiseFlag(minutesAgo(context, minutes), await actAs(context, name), flag);
}

async function flagPlace(context: Context): Promise<void> {
  const targetId = await placeIdOf(context, 'Green Gate Diner');
  const reason = 'No longer allows dogs\nNew owners. There’s a sign on the deck.';
  await flagAs(context, 'Ruth', 900, { targetType: 'place', targetId, reason });
}

async function flagDog(context: Context): Promise<void> {
  const hugo = await actAs(context, 'Hugo');
  const [dog] = (await listOwnDogs(context, hugo)).items;
  invariant(dog, 'Hugo has a dog.');
  await editDog(context, hugo, dog.id, {
    bio: 'Puppies ready now, $900 each. Message me for prices!',
  });

  const target = { targetType: 'dog', targetId: dog.id } as const;
  await flagAs(context, 'Ravi', 400, { ...target, reason: 'Spam or a scam\nThis is an ad.' });
  await flagAs(context, 'Owen', 75, { ...target, reason: 'Fake or misleading' });
}

async function flagChat(context: Context): Promise<void> {
  const [kofi, felix] = [await actAs(context, 'Kofi'), await actAs(context, 'Felix')];
  const { id: conversationId } = await openConversation(context, kofi, felix.id);
  const lines = [
    [kofi, 'Brisket looks like he needs my joint supplements. Only $60 a month.'],
    [felix, 'No thanks, he’s fine.'],
    [kofi, 'Last chance. Send me your card number and I’ll throw in a second jar.'],
  ] as const;
  for (const [sender, text] of lines) {
    await sendMessage(minutesAgo(context, 200), sender.id, { conversationId, text });
  }
  await flagAs(context, 'Felix', 190, {
    targetType: 'user',
    targetId: kofi.id,
    reason: 'Spam or a scam',
    conversationId,
  });
}

async function suspendSpammer(context: Context): Promise<void> {
  const vic = await actAs(context, 'Vic');
  await updateAccount(context, vic, { displayName: 'Vic', homeCity: CITY, homePoint: DOWNTOWN });
  const reason = 'You asked owners for money to return dogs that you hadn’t found.';
  await suspendOwner(minutesAgo(context, 3000), await actAs(context, 'Morgan'), vic.id, reason);
}

export async function addFlags(context: Context): Promise<void> {
  await flagPlace(context);
  await flagDog(context);
  await flagChat(context);
  await suspendSpammer(context);
}
