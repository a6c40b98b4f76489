import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PressHandler } from '@/hooks/app/use-press';
import { usePalette } from '@/theme/palette';
import { size, space } from '@/theme/tokens';
import { PullToRefresh } from './PullToRefresh';

interface Props {
  children: ReactNode;
}

/** The floor. It holds a top bar, then a list or `ScrollBody`, then perhaps a `BottomBar`. */
export function Screen({ children }: Props): ReactNode {
  return <View style={[styles.screen, { backgroundColor: usePalette().floor }]}>{children}</View>;
}

/** Controls that stay put between the top bar and a list. */
export function Pinned({ children }: Props): ReactNode {
  return <View style={[styles.column, styles.pinned]}>{children}</View>;
}

/** A column of cards inside the side margins, which ends clear of the home bar. */
export function Column({ children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.column, { paddingBottom: bottom + space.xl }]}>{children}</View>;
}

interface ScrollBodyProps extends Props {
  hero?: ReactNode;
  onRefresh?: PressHandler;
}

/**
 * `hero` is a photo or map that runs edge to edge above the cards. Once it has scrolled away, the
 * floor shows behind the status bar and the floating top bar, so that no words run under them.
 */
export function ScrollBody({ hero, onRefresh, children }: ScrollBodyProps): ReactNode {
  const backgroundColor = usePalette().floor;
  const { top } = useSafeAreaInsets();
  const barHeight = top + size.touch + 2 * space.sm;
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const [isPastHero, setIsPastHero] = useState(false);

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
        refreshControl={
          onRefresh && <PullToRefresh onRefresh={onRefresh} progressViewOffset={hero ? top : 0} />
        }
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPastHero(nativeEvent.contentOffset.y + barHeight > heroHeight)
        }
      >
        {hero && (
          <View onLayout={({ nativeEvent }) => setHeroHeight(nativeEvent.layout.height)}>
            {hero}
          </View>
        )}
        <Column>{children}</Column>
      </ScrollView>
      {isPastHero && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[styles.barGround, { height: barHeight, backgroundColor }]}
        />
      )}
    </>
  );
}

/** The room that a `BottomBar` leaves for the home bar, which the keyboard may cover. */
export function useBottomBarSlack(): number {
  return Math.max(useSafeAreaInsets().bottom - space.md, 0);
}

/** The screen's main actions, always in reach of a thumb. */
export function BottomBar({ children }: Props): ReactNode {
  const { card: backgroundColor, hairline: borderColor } = usePalette();
  const paddingBottom = useBottomBarSlack() + space.md;
  return (
    <View style={[styles.bottomBar, { backgroundColor, borderColor, paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrolled: { gap: space.lg },
  barGround: { position: 'absolute', top: 0, left: 0, right: 0 },
  column: { gap: space.md, paddingHorizontal: space.lg },
  pinned: { paddingBottom: space.md },
  bottomBar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
