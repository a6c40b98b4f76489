import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { SessionContext, openSession } from '@/lib/session';
import { fakeSockets } from '@/testing/fake-sockets';
import { useSocketConnection } from './use-socket-connection';

beforeEach(() => jest.useFakeTimers());

async function connected() {
  const sockets = fakeSockets();
  const session = openSession({ serverUrl: 'https://wagabout.example', openSocket: sockets.open });
  await renderHook(useSocketConnection, {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  sockets.latest().accept();
  return sockets;
}

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

test('a return to the foreground reconnects at once', async () => {
  const { opened, latest } = await connected();
  latest().drop();

  returnToForeground();

  expect(opened).toHaveLength(2);
});

test('a return to the foreground checks a socket that still looks open', async () => {
  const { opened } = await connected();

  returnToForeground();

  expect(opened).toMatchObject([{ sent: [{ type: 'ping' }] }]);
});

test('nothing is tried without a network, and its return reconnects at once', async () => {
  const { opened } = await connected();

  await act(async () => onlineManager.setOnline(false));
  jest.advanceTimersByTime(120_000);
  expect(opened).toHaveLength(1);

  await act(async () => onlineManager.setOnline(true));
  expect(opened).toHaveLength(2);
});
