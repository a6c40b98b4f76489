import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { resetServer } from '@wagabout/api/testing/controls';
import { View } from 'react-native';
import { restoreNetwork } from './network';

// The preset replaces these with stubs that reach nothing.
Object.assign(globalThis, globalThis.nodeNetwork);

configure({ asyncUtilTimeout: 20_000 });

// The cache's five-minute timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// The dropdown opens only once it has measured itself.
View.prototype.measureInWindow = (report) => report(0, 0, 300, 48);

beforeEach(async () => {
  // Replies from a real server arrive when they like, so no act() can be around them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  restoreNetwork();
  // Not the machine's own, so that times read the same wherever the tests run.
  globalThis.setTimeZone('UTC');
  await resetServer();
});
