import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Tappable } from '@/components/ui/Tappable';
import { Wrap } from '@/components/ui/Wrap';
import { useStack } from '@/hooks/app/use-stack';
import { radius } from '@/theme/tokens';

export function EvidencePhotos({ photoKeys }: { photoKeys: string[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useStack();
  if (photoKeys.length === 0) return null;
  return (
    <Wrap>
      {photoKeys.map((photoKey, index) => (
        <Tappable
          key={index}
          aria-label={t('staff.flagged.photo', { number: index + 1 })}
          onPress={() => navigate('PhotoViewer', { photoKey })}
        >
          <Photo photoKey={photoKey} style={styles.photo} />
        </Tappable>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  photo: { width: 80, height: 80, borderRadius: radius.sm },
});
