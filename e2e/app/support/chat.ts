import { screen, waitFor } from '@testing-library/react-native';
import { newChat, newMessage } from '@wagabout/api/testing/chat';
import { expectGone, shown, tap, tapThrough, type } from './gestures';
import { interceptRequests } from './network';
import { openAppAs } from './phone';

export async function openPriyasChat() {
  await tapThrough('Inbox', 'Priya');
  await shown('Pepper’s owner');
}

/** Sam's phone, showing a chat in which Priya has said "Hi!". */
export async function inChat() {
  const { sam, priya, chat } = await newChat();
  await newMessage(priya, chat, 'Hi!');
  const phone = await openAppAs(sam);
  await openPriyasChat();
  await shown('Priya: Hi!');
  await expectGone('Connecting…');
  return { sam, priya, chat, phone };
}

export async function send(text) {
  await type('Message', text);
  await tap('Send');
}

// The list recycles its cells, so the order on screen is that of their offsets.
const offsetOf = (element) => element.props.style?.top ?? offsetOf(element.parent);

export const bubbles = () =>
  screen.queryAllByLabelText(/^(You|Priya): /).sort((a, b) => offsetOf(a) - offsetOf(b));

export const expectBubbles = (labels) =>
  waitFor(() => expect(bubbles().map(({ props }) => props['aria-label'])).toEqual(labels));

/** From now on, what this phone sends on its socket never arrives. */
export const loseSends = (phone) => jest.spyOn(phone.sockets.at(-1), 'send').mockImplementation();

/** From now on, what the server sends on this phone's socket never arrives. */
export const loseReplies = (phone) => phone.sockets.at(-1).removeAllListeners('message');

export const dropSocket = (phone) => phone.sockets.at(-1).terminate();

/** The server answers each catch-up at once, and the phone hears it only after `release`. */
export function holdCatchUp() {
  const [answered, released] = [Promise.withResolvers(), Promise.withResolvers()];
  interceptRequests(async ({ url, send }) => {
    const response = await send();
    if (/after=[1-9]/.test(url)) {
      answered.resolve();
      await released.promise;
    }
    return response;
  });
  return { answered: answered.promise, release: released.resolve };
}

export const expectInboxCount = (text) =>
  waitFor(async () => expect((await shown('Inbox')).props.accessibilityValue.text).toBe(text));
