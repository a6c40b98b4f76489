import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { Text } from '../Text';

const SHOWN_FOR_MS = 4000;

interface Props {
  toast: { message: string };
  onDone(): void;
}

export function Toast({ toast, onDone }: Props): ReactNode {
  const palette = usePalette();
  const top = useSafeAreaInsets().top + size.touch + space.lg;
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => finish(), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.frame, { top }]}>
      <Animated.View entering={FadeInUp} style={[styles.toast, { backgroundColor: palette.text }]}>
        <Text role="alert" variant="secondaryStrong" color="floor" centered>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
});
