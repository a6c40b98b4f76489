import NetInfo from '@react-native-community/netinfo';
import { connectivity, openSocket } from './network';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('connected being %s means that online is %s', (isConnected, isOnline) => {
  const handler = jest.fn();
  connectivity.onChange(handler);
  const [report] = NetInfo.addEventListener.mock.lastCall;

  report({ isConnected });

  expect(handler).toHaveBeenLastCalledWith(isOnline);
});

test('the socket carries the token in a header, and not in its address', () => {
  globalThis.WebSocket = jest.fn();

  openSocket('wss://wagabout.example/ws', 'secret');

  expect(WebSocket).toHaveBeenCalledWith('wss://wagabout.example/ws', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});
