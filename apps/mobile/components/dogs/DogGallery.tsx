import type { Dog } from '@wagabout/contract';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

/** Leaves the name in sight on a short phone. */
const MAX_SHARE_OF_HEIGHT = 0.47;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Waits for a sideways drag, so that a drag up the photo scrolls the page. */
function swipeSidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-space.md, space.md]);
}

export function DogGallery({ dog: { name, photoKeys } }: { dog: Dog }): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette().scrim;
  const { width, height } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const frame = { width, height: Math.min(width, height * MAX_SHARE_OF_HEIGHT) };
  const count = { place: index + 1, total: photoKeys.length };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('dogs.profile.photos', { name })}
      aria-valuetext={t('dogs.profile.photoPlaceSpoken', count)}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actionName === 'increment' ? carousel.current?.next() : carousel.current?.prev()
      }
    >
      <Carousel
        ref={carousel}
        data={photoKeys}
        loop={false}
        scrollEnabled={count.total > 1}
        style={frame}
        onConfigurePanGesture={swipeSidewaysOnly}
        onSnapToItem={setIndex}
        renderItem={({ item }) => <Photo photoKey={item} size="full" style={styles.photo} />}
      />
      {count.total > 1 && (
        <View style={[styles.count, { backgroundColor }]}>
          <Text variant="captionStrong" color="onScrim">
            {t('dogs.profile.photoPlace', count)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, pointerEvents: 'none' },
  count: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
