import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import { usePalette, type Tone } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: PressHandler };
}

export function Banner({ icon, message, tone = 'notice', action }: Props): ReactNode {
  const backgroundColor = usePalette()[`${tone}Soft`];
  const hasLargeText = useHasLargeText();
  const button = action && <TextButton {...action} color={tone} />;
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={tone} size={20} />
      <View style={styles.words}>
        <Text
          role="alert"
          aria-live="polite"
          variant="secondary"
          color={tone}
          style={styles.message}
        >
          {message}
        </Text>
        {hasLargeText && button}
      </View>
      {!hasLargeText && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch', paddingVertical: space.sm },
});
