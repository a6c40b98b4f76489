import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Photo } from '@/components/photos/Photo';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { usePalette } from '@/theme/palette';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const backgroundColor = usePalette().lightbox;
  return (
    <View style={[styles.viewer, { backgroundColor }]}>
      <StatusBar style="light" />
      <ResumableZoom>
        <Photo
          photoKey={route.params.photoKey}
          size="full"
          contentFit="contain"
          label={t('chat.photo')}
          style={{ width, height, backgroundColor }}
        />
      </ResumableZoom>
      <TopBar exit="close" floating />
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
});
