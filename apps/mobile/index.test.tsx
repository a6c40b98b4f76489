import '@rnmapbox/maps/setup-jest';
import { configure, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry } from 'react-native';
import appConfig from './app.config';
import { setBuildSettings } from './testing/build-settings';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

// The presets lack its Android modules. Nothing calls it before Sign-in.
jest.mock('expo-notifications', () => ({}));

// The default is one second, which a busy machine can take to boot the app.
configure({ asyncUtilTimeout: 40_000 });

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  setBuildSettings();
  Constants.expoConfig = appConfig();
  jest.requireActual('./index');
});

test('the production entry boots to Sign-in', async () => {
  // Expo registers a placeholder under the same name first.
  const [, getRoot] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const Root = getRoot();

  await render(<Root />);

  expect(await screen.findByText('Continue with Acme')).toBeOnTheScreen();
});

test('the production entry defines the background task, with no screen needed', () => {
  const { isTaskDefined } = jest.requireActual('expo-task-manager');

  expect(isTaskDefined('fetch-notifications')).toBe(true);
});
