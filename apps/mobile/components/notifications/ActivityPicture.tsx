import type { Notification, NotificationKind } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/photos/Avatar';
import { IconDisc } from '@/components/ui/IconDisc';
import type { IconName } from '@/theme/icons';
import { usePalette, type Tone } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

export const PICTURE_SIZE = 48;

const SIGNS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  wag: { icon: 'paw', tone: 'wag' },
  mutual_wag: { icon: 'heart', tone: 'wag' },
  message: { icon: 'chatbubble', tone: 'brand' },
  event_invitation: { icon: 'calendar', tone: 'brand' },
  event_changed: { icon: 'time', tone: 'notice' },
  event_cancelled: { icon: 'close-circle', tone: 'danger' },
  event_announcement: { icon: 'chatbox-ellipses', tone: 'brand' },
  event_reminder: { icon: 'alarm', tone: 'brand' },
  event_seat: { icon: 'people', tone: 'brand' },
  alert: { icon: 'megaphone', tone: 'danger' },
  offer: { icon: 'pricetag', tone: 'official' },
  support_reply: { icon: 'help-buoy', tone: 'official' },
  moderation: { icon: 'shield-checkmark', tone: 'notice' },
};

/** The notification's photo with the sign of its kind in the corner, or that sign alone. */
export function ActivityPicture({ notification }: { notification: Notification }): ReactNode {
  const { card } = usePalette();
  // A newer server may send a kind that this version of the app has never heard of.
  const sign = SIGNS[notification.kind] ?? { icon: 'notifications' };
  if (!notification.photoKey) return <IconDisc {...sign} size={PICTURE_SIZE} />;

  return (
    <View style={styles.picture}>
      <Avatar photoKey={notification.photoKey} size={PICTURE_SIZE} />
      <View style={[styles.corner, { borderColor: card }]}>
        <IconDisc {...sign} size={PICTURE_SIZE / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  corner: {
    position: 'absolute',
    right: -space.sm,
    bottom: -space.sm,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
