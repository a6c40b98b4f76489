import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useOutbox } from '@/hooks/chat/use-outbox';
import { joinDetails } from '@/lib/format';
import type { UnsentMessage } from '@/stores/unsent-store';
import { space } from '@/theme/tokens';
import { Side } from './MessageRow';
import { UnsentPhoto } from './PhotoBubble';
import { TextBubble } from './TextBubble';

interface Props {
  message: UnsentMessage;
}

function Failure({ message: { clientId, problem } }: Props): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useOverlays();
  const outbox = useOutbox();

  async function discard(): Promise<void> {
    const confirmed = await confirm({
      title: t('chat.discard.title'),
      confirmLabel: t('chat.discard.confirm'),
      destructive: true,
    });
    if (confirmed) outbox.remove(clientId);
  }

  return (
    <View style={styles.failure}>
      <Text role="alert" aria-live="polite" variant="captionStrong" color="danger">
        {joinDetails(t('chat.status.failed'), problem)}
      </Text>
      <View style={styles.actions}>
        <TextButton label={t('common.delete')} color="muted" onPress={discard} />
        <TextButton label={t('chat.retry')} icon="refresh" onPress={() => outbox.retry(clientId)} />
      </View>
    </View>
  );
}

export const UnsentRow = memo(function UnsentRow({ message }: Props): ReactNode {
  const { text, photoUri, status, uploadedFraction = 0 } = message;
  const { t } = useTranslation();
  const captions = {
    uploading: t('photos.uploading', { percent: Math.round(uploadedFraction * 100) }),
    sending: t('chat.status.sending'),
    failed: null,
  };
  return (
    <Side isMine caption={captions[status]}>
      {text ? <TextBubble text={text} isMine senderName={t('chat.you')} /> : null}
      {photoUri ? <UnsentPhoto uri={photoUri} /> : null}
      {status === 'failed' && <Failure message={message} />}
    </Side>
  );
});

const styles = StyleSheet.create({
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.lg,
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
  },
  actions: { flexDirection: 'row', gap: space.lg },
});
