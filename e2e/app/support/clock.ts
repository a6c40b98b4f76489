import { setServerTime } from '@wagabout/api/testing/controls';

// prettier-ignore
const ALL_BUT_THE_DATE = [
  'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate',
  'requestAnimationFrame', 'cancelAnimationFrame', 'requestIdleCallback', 'cancelIdleCallback',
  'nextTick', 'queueMicrotask', 'hrtime', 'performance',
];

/** Sets the phone's zone, and its clock and the server's, which run on from there. */
export async function travelTo(instant, phoneTimeZone = 'America/Chicago') {
  globalThis.setTimeZone(phoneTimeZone);
  jest.useFakeTimers({ now: new Date(instant), advanceTimers: true, doNotFake: ALL_BUT_THE_DATE });
  await setServerTime(instant);
}

afterEach(() => {
  jest.useRealTimers();
  globalThis.setTimeZone();
});
