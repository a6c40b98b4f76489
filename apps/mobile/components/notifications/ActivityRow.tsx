import type { Notification } from '@wagabout/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ActivityActions } from '@/hooks/notifications/use-activity';
import { formatStamp } from '@/lib/format';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';
import { ActivityPicture, PICTURE_SIZE } from './ActivityPicture';

function Action(props: ComponentProps<typeof TextButton>): ReactNode {
  return (
    <View style={styles.action}>
      <TextButton {...props} />
    </View>
  );
}

interface Props extends ActivityActions {
  notification: Notification;
}

export function ActivityRow({ notification, open, wagBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  const { kind, title, body, readAt, createdAt } = notification;

  const content = (
    <>
      <ActivityPicture notification={notification} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {body ? (
          // A row that opens nothing is the only place where its words can be read in full.
          <Text variant="secondary" color="muted" numberOfLines={open ? 3 : undefined}>
            {body}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {formatStamp(createdAt)}
        </Text>
      </View>
      {readAt === null && (
        <View
          aria-label={t('notifications.activity.unread')}
          style={[styles.dot, { backgroundColor: brand }]}
        />
      )}
    </>
  );
  if (!open) return <View style={styles.row}>{content}</View>;

  return (
    <>
      <Tappable onPress={open} style={styles.row}>
        {content}
      </Tappable>
      {wagBack && <Action label={t('dogs.wag.back')} icon="paw" color="wag" onPress={wagBack} />}
      {kind === 'mutual_wag' && (
        <Action label={t('dogs.wag.becameMutual.confirm')} icon="chatbubble" onPress={open} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.round },
  action: {
    alignSelf: 'flex-start',
    marginTop: -space.md,
    marginLeft: space.lg + PICTURE_SIZE + space.md,
  },
});
