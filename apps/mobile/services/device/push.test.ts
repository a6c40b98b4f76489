import * as BackgroundTask from 'expo-background-task';
import { File } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundWork } from './background-work';
import { push } from './push';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {
  id: 'one',
  topic: { id: 'alerts', name: 'Lost and found alerts' },
  title: 'Lost dog',
  body: 'Green collar.',
  data: { type: 'report' },
};

const fileThat = (write) =>
  File.mockImplementation(() => ({ create() {}, write, uri: 'file:///one.jpg' }));
const scheduled = () => Notifications.scheduleNotificationAsync.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['never asked on iOS', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
  ['never asked on Android 13', { status: 'denied', canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', canAskAgain: false }, 'denied'],
  ['allowed but switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission when it is %s', async (_case, answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);

  expect(await push.getPermission()).toBe(permission);
});

test('registering gives the same id each time', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  const id = await push.register();

  expect(id).toHaveLength(36);
  expect(await push.register()).toBe(id);
});

test('registering starts the background task', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await push.register();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();
});

test('registering gives null when permission is refused', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await push.register()).toBeNull();
  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('shows a push on its topic’s channel, with its photo as a local file', async () => {
  fileThat(jest.fn());

  await push.show({ ...ALERT, jpeg: new Uint8Array(1) });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('alerts', {
    name: 'Lost and found alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(scheduled()).toMatchObject({
    identifier: 'one',
    content: { title: 'Lost dog', image: 'file:///one.jpg', data: ALERT.data },
    trigger: { channelId: 'alerts' },
  });
});

test('shows an alert without its photo when the disk is full', async () => {
  fileThat(() => Promise.reject(new Error('No space left')));

  await push.show({ ...ALERT, jpeg: new Uint8Array(1) });

  expect(scheduled().content).not.toHaveProperty('image');
});

test('hands over the tap that launched the app, and then forgets it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: ALERT } },
  });
  const handler = jest.fn();

  push.onTap(handler);

  expect(handler.mock.calls).toEqual([[ALERT.data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('unregistering empties the tray and stops the background task', async () => {
  await push.unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});

test('the background task reports a failure to the system instead of throwing', async () => {
  defineBackgroundWork(() => Promise.reject(new Error('Offline')));
  const [, task] = defineTask.mock.lastCall;

  expect(await task()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
