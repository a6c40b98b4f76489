import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { Haptics } from '../haptics';

export const haptics: Haptics = {
  success: () => void notificationAsync(NotificationFeedbackType.Success),
};
