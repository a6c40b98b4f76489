import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import type { PushGateway, PushTopic } from '../push';
import { startBackgroundWork, stopBackgroundWork } from './background-work';
import { cacheFolder } from './cache-folder';
import { storage } from './storage';

const INSTALLATION_ID_KEY = 'installation-id';

/** Both systems take only a local file, and iOS goes by its extension. */
const photos = cacheFolder('NotificationPhotos');

function importanceOf(topic: PushTopic): Notifications.AndroidImportance {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  return topic === 'offers' ? LOW : HIGH;
}

export const push: PushGateway = {
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return status;
    // Android says "denied" also when it would still show its question.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async register() {
    const { status } = await Notifications.requestPermissionsAsync();
    if (status !== 'granted') return null;

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        // Without a sound, Android shows no banner.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await startBackgroundWork();
    const id = (await storage.getItem(INSTALLATION_ID_KEY)) ?? randomUUID();
    await storage.setItem(INSTALLATION_ID_KEY, id);
    return id;
  },

  async unregister() {
    Notifications.clearLastNotificationResponse();
    await Promise.all([Notifications.dismissAllNotificationsAsync(), stopBackgroundWork()]);
    photos.remove();
  },

  async show({ id, topic, title, body, jpeg, data }) {
    await Notifications.setNotificationChannelAsync(topic.id, {
      name: topic.name,
      importance: importanceOf(topic.id),
    });
    // A full disk costs the photo, and not the alert.
    const image = jpeg && (await photos.save(`${id}.jpg`, jpeg).catch(() => undefined));
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        threadIdentifier: topic.id,
        ...(image && { image }),
      },
      trigger: { channelId: topic.id },
    });
  },

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      handler(request.content.data),
    );
    return () => subscription.remove();
  },

  onTap(handler) {
    function answer(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Or the next listener would be told of the same tap.
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(answer);
    answer(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
