import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { links } from './links';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

const handler = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Linking.getLinkingURL.mockReturnValue(null);
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

test('only the first listener is told the link that launched the app', () => {
  Linking.getLinkingURL.mockReturnValue('wagabout://i/abc');

  links.onOpen(handler);
  links.onOpen(handler);

  expect(handler.mock.calls).toEqual([['wagabout://i/abc']]);
});

test('hands over a link that comes while the app is open', () => {
  links.onOpen(handler);
  const [, receive] = Linking.addEventListener.mock.lastCall;

  receive({ url: 'https://wagabout.example/i/abc' });

  expect(handler.mock.calls).toEqual([['https://wagabout.example/i/abc']]);
});

test('a page opens inside the app', async () => {
  await links.openInBrowser('https://news.example/walks');

  expect(openBrowserAsync.mock.calls).toEqual([['https://news.example/walks']]);
});

test('directions open outside the app', async () => {
  await links.openInOtherApp('geo:30.2,-97.7');

  expect(Linking.openURL.mock.calls).toEqual([['geo:30.2,-97.7']]);
});
