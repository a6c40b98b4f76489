import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newChat, newMessage, unreadOf } from '@wagabout/api/testing/chat';
import { addHistory } from '@wagabout/api/testing/controls';
import { bubbles, inChat, openPriyasChat } from './support/chat';
import { isShown, shown, tap, tapThrough, type } from './support/gestures';
import { openAppAs } from './support/phone';
import { expectStored, storedOn } from './support/storage';

const TO_LATEST = 'Go to the latest message';

function scrollTo(edge) {
  const list = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);
  return fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { y: { top: 0, end: 4100 }[edge] },
      contentSize: { height: 5000 },
      layoutMeasurement: { height: 900 },
    },
  });
}

/** Sam's phone, once it has caught up with a chat that grew to this length while it was offline. */
async function caughtUpWith(length) {
  const { sam, priya, chat, phone } = await inChat();
  await phone.setOnline(false);
  await addHistory(priya, chat, length - 2);
  await newMessage(priya, chat, 'The last');
  await phone.setOnline(true);
  // The phone marks a chat read only as far as it holds every message.
  await waitFor(async () => expect(await unreadOf(sam)).toBe(0));
  return { priya, chat, phone };
}

test('catching up fetches every missed page, and only the latest 100 are kept offline', async () => {
  const { phone } = await caughtUpWith(300);

  await expectStored(phone, 'Message 299');

  expect(storedOn(phone)).toContain('"Message 201"');
  expect(storedOn(phone)).not.toContain('"Message 200"');
});

async function inChatOfTwoPages() {
  const { sam, priya, chat } = await newChat();
  await addHistory(priya, chat, 60);
  const phone = await openAppAs(sam);
  await openPriyasChat();
  await shown('Priya: Message 60');
  return phone;
}

test('scrolling to the top loads earlier messages, back to the first', async () => {
  const phone = await inChatOfTwoPages();

  await scrollTo('top');

  await expectStored(phone, 'Message 1');
  expect(isShown(TO_LATEST)).toBe(true);
});

test('earlier messages that failed to load can be asked for again', async () => {
  const phone = await inChatOfTwoPages();
  await phone.setOnline(false);
  await scrollTo('top');
  await shown('Load earlier messages');
  await phone.setOnline(true);

  await tap('Load earlier messages');

  await expectStored(phone, 'Message 1');
});

test('what arrives while the owner is scrolled up is counted, and read only at the end', async () => {
  const { sam, priya, chat } = await inChat();
  await scrollTo('top');

  await newMessage(priya, chat, 'Down here');

  await waitFor(async () =>
    expect(await shown(TO_LATEST)).toHaveAccessibilityValue({ text: '1 unread' }),
  );
  await waitFor(async () => expect(await unreadOf(sam)).toBe(1));
  await scrollTo('end');
  await waitFor(async () => expect(await unreadOf(sam)).toBe(0));
});

test('in a chat of 5,000, neither typing nor a new message draws another bubble again', async () => {
  const { priya, chat } = await caughtUpWith(5000);
  await tapThrough('Back', 'Priya');
  await shown('Priya: The last');
  // Each render gives an element a new props object.
  const drawnBefore = new Set(bubbles().map(({ props }) => props));

  await type('Message', 'Wow');
  await newMessage(priya, chat, 'One more');
  await shown('Priya: One more');

  const drawnSince = bubbles().filter(({ props }) => !drawnBefore.has(props));
  expect(drawnBefore.size).toBeGreaterThan(5);
  expect(drawnSince.map(({ props }) => props['aria-label'])).toEqual(['Priya: One more']);
});
