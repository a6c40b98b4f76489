import { newChat, newMessage } from '@wagabout/api/testing/chat';
import { queueOf } from '@wagabout/api/testing/moderation';
import { newStaff } from '@wagabout/api/testing/owners';
import { block } from '@wagabout/api/testing/safety';
import { isShown, shown, tapThrough } from './support/gestures';
import { openAppAs } from './support/phone';

async function blockThenReport({ sam, priya }) {
  await block(sam, priya);
  await openAppAs(sam);
  await tapThrough('More', 'Blocked owners', 'Report');
  await shown('Report owner');
}

test('a blocked owner is reported with the last messages of the chat', async () => {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'I know where you walk.');
  await blockThenReport({ sam, priya });
  await shown(/^The last 20 messages of your chat/);

  await tapThrough('Harassment or threats', 'Send report');

  await shown('Thanks. Our team will take a look.');
  const queue = await queueOf(await newStaff());
  expect(queue).toMatchObject([{ targetType: 'user', id: priya.id }]);
  expect(JSON.stringify(queue)).toContain('I know where you walk.');
});

test('the report promises no messages when there were none', async () => {
  await blockThenReport(await newChat());

  expect(isShown(/^The last 20 messages of your chat/)).toBe(false);
});
