import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics');

test('success is the system’s own pattern for it', () => {
  haptics.success();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
