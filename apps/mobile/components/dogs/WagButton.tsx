import type { DogProfile } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { useMyDogs } from '@/hooks/dogs/use-my-dogs';
import { useWag } from '@/hooks/dogs/use-wag';

const SWING_DEGREES = [-7, 7, -5, 5, -2, 0];
const SWING_MS = 80;

/** Swings like a tail when the wag is sent. A second tap explains the daily limit. */
export function WagButton({ dog: { id, wags } }: { dog: DogProfile }): ReactNode {
  const { t } = useTranslation();
  const wag = useWag();
  const { data: ownDogs = [] } = useMyDogs();
  const angle = useSharedValue(0);
  const swinging = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  const canStillWag = ownDogs.some((own) => own.visible && !wags.sentTodayBy.includes(own.id));
  const isSpent = wags.sentTodayBy.length > 0 && !canStillWag;
  const isAnswer = wags.receivedBy.length > 0 && !wags.mutual;
  const offer = isAnswer ? t('dogs.wag.back') : t('dogs.wag.action');

  function swing(): void {
    const swings = SWING_DEGREES.map((degrees) => withTiming(degrees, { duration: SWING_MS }));
    angle.set(withSequence(ReduceMotion.System, ...swings));
  }

  return (
    <Animated.View style={swinging}>
      <Button
        label={isSpent ? t('dogs.wag.done') : offer}
        icon="paw"
        variant={isSpent ? 'wagged' : 'primary'}
        onPress={() => wag(id, swing)}
      />
    </Animated.View>
  );
}
