import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { usePalette } from '@/theme/palette';
import { space } from '@/theme/tokens';
import { RoundButton } from '../RoundButton';
import { Column } from '../Screen';
import { Text } from '../Text';
import { Layer } from './Layer';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Rises from the bottom for as long as it is rendered. Typing belongs on a screen instead. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Layer position="flex-end" onClose={onClose}>
      <Animated.View
        entering={FadeInDown.duration(200)}
        style={[styles.sheet, { backgroundColor: palette.floor }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false}>
          <Column>{children}</Column>
        </ScrollView>
      </Animated.View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  title: { flex: 1 },
});
