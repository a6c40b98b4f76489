import { openConversation } from '@wagabout/api/chat/conversations';
import { sendMessage } from '@wagabout/api/chat/sending';
import { markRead } from '@wagabout/api/chat/unread';
import type { Context } from '@wagabout/api/platform/context';
import { actAs, DAY, minutesAgo, uploadArt } from './acting.ts';

type Line = [sender: string, minutesAgo: number, content: string | { art: string }];

interface Chat {
  with: string;
  /** How many of the last lines Sam has yet to read. */
  unread: number;
  lines: Line[];
}

const SAMS_CHATS: Chat[] = [
  {
    with: 'Marcus',
    unread: 0,
    lines: [
      ['Sam', 9 * DAY, 'Do you know which parks allow dogs off leash?'],
      [
        'Marcus',
        9 * DAY - 25,
        'The city keeps a list at austintexas.gov. Domino votes for Zilker.',
      ],
      ['Sam', 9 * DAY - 30, 'Thanks for the tip!'],
    ],
  },
  {
    with: 'Elena',
    unread: 0,
    lines: [
      ['Sam', DAY + 95, 'Great to meet you both this morning. Biscuit slept all the way home.'],
      ['Elena', DAY + 80, 'Same time next week? Koda is already asking'],
      ['Elena', DAY + 79, { art: 'husky' }],
    ],
  },
  {
    with: 'Priya',
    unread: 1,
    lines: [
      ['Priya', DAY + 10, 'Hi! Pepper would love a running partner.'],
      ['Sam', DAY + 4, 'Biscuit never gets tired. Where do you usually go?'],
      ['Priya', 42, { art: 'border-collie' }],
      ['Priya', 41, 'The trail by the creek. She’s already waiting by the door'],
    ],
  },
  {
    with: 'Jordan',
    unread: 2,
    lines: [
      ['Jordan', 13, 'Waffles and I are heading to the park at 5'],
      ['Jordan', 12, 'Is the small-dog side open again?'],
    ],
  },
];

export async function addChats(context: Context): Promise<void> {
  const sam = await actAs(context, 'Sam');
  for (const { with: name, unread, lines } of SAMS_CHATS) {
    const other = await actAs(context, name);
    const { id: conversationId } = await openConversation(context, sam, other.id);

    for (const [senderName, minutes, content] of lines) {
      const sender = senderName === name ? other : sam;
      const body =
        typeof content === 'string'
          ? { text: content }
          : { imageKey: await uploadArt(context, sender, content.art, true) };
      await sendMessage(minutesAgo(context, minutes), sender.id, { conversationId, ...body });
    }
    await markRead(context, other, conversationId, lines.length);
    await markRead(context, sam, conversationId, lines.length - unread);
  }
}
