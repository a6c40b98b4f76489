import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { useStack } from '@/hooks/app/use-stack';
import { radius } from '@/theme/tokens';

interface Props {
  photoKey: string;
  senderName: string;
}

export const PhotoBubble = memo(function PhotoBubble({ photoKey, senderName }: Props): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Tappable
      aria-label={t('chat.said', { name: senderName, text: t('chat.photo') })}
      onPress={() => stack.navigate('PhotoViewer', { photoKey })}
    >
      <Photo photoKey={photoKey} style={styles.photo} />
    </Tappable>
  );
});

export function UnsentPhoto({ uri }: { uri: string }): ReactNode {
  return <Image source={{ uri }} recyclingKey={uri} style={styles.photo} />;
}

const styles = StyleSheet.create({
  // A fixed size, so that nothing shifts when the photo loads.
  photo: { width: 200, height: 200, borderRadius: radius.card },
});
