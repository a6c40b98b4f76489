import { SESSION_ENDED_CLOSE_CODE } from '@wagabout/contract';
import { fakeSockets } from '@/testing/fake-sockets';
import { createLiveSocket } from './live-socket';

const PING = { type: 'ping', data: {} };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

function started() {
  const sockets = fakeSockets();
  const live = createLiveSocket(sockets.open);
  live.start();

  function waitAfterDrop() {
    const droppedAt = Date.now();
    sockets.latest().drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  }
  return { live, waitAfterDrop, ...sockets };
}

test('each failure doubles the wait, up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { waitAfterDrop } = started();

  const waits = Array.from({ length: 8 }, waitAfterDrop);

  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('jitter takes up to half off the wait', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { waitAfterDrop } = started();

  expect(Array.from({ length: 3 }, waitAfterDrop)).toEqual([250, 500, 1000]);
});

test('the wait starts over once the server has spoken, and not merely accepted', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { waitAfterDrop, latest } = started();
  waitAfterDrop();

  latest().accept();
  expect(waitAfterDrop()).toBe(1000);

  latest().accept();
  latest().say('pong');
  expect(waitAfterDrop()).toBe(500);
});

test('a handshake that hangs for 10 seconds is tried afresh', () => {
  const { opened } = started();

  jest.advanceTimersByTime(10_500);

  expect(opened[0].close).toHaveBeenCalled();
  expect(opened).toHaveLength(2);
});

test.each([
  ['keeps a socket that answers', true],
  ['gives up a socket that is silent', false],
])('the heartbeat %s', (_name, answers) => {
  const { live, latest } = started();
  latest().accept();

  jest.advanceTimersByTime(25_000);
  expect(latest().sent).toEqual([PING]);
  if (answers) latest().say('pong');
  jest.advanceTimersByTime(10_000);

  expect(live.isOpen()).toBe(answers);
});

test('nothing is sent, then or later, while the socket is closed', () => {
  const { live, latest } = started();

  expect(live.send(PING)).toBe(false);
  latest().accept();

  expect(latest().sent).toEqual([]);
});

test('listeners hear when the server ends the session', () => {
  const { live, latest } = started();
  const onSessionEnded = jest.fn();
  live.listen({ onSessionEnded });

  latest().drop(SESSION_ENDED_CLOSE_CODE);

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
});

test('waking skips the wait before the next try', () => {
  const { live, latest, opened } = started();
  latest().drop();

  live.wake();

  expect(opened).toHaveLength(2);
});

test('waking lets a slow handshake finish', () => {
  const { live, opened } = started();

  live.wake();

  expect(opened[0].close).not.toHaveBeenCalled();
});

test('waking again does not put off giving up a silent socket', () => {
  const { live, latest } = started();
  latest().accept();

  live.wake();
  jest.advanceTimersByTime(9000);
  live.wake();
  jest.advanceTimersByTime(1000);

  expect(live.isOpen()).toBe(false);
});

test('a stopped socket is not woken', () => {
  const { live, latest, opened } = started();
  latest().drop();
  live.stop();

  live.wake();

  expect(opened).toHaveLength(1);
});
