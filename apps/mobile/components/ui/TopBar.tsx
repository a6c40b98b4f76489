import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '@/hooks/app/use-stack';
import { size, space } from '@/theme/tokens';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

const MAX_TITLE_SCALE = 1.3;

interface BarProps {
  /** Lies over a photo or the map. Put it after what it covers. */
  floating?: boolean;
  children?: ReactNode;
}

/** A row just under the status bar. */
export function Bar({ floating, children }: BarProps): ReactNode {
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return <View style={[styles.bar, { paddingTop }, floating && styles.floating]}>{children}</View>;
}

/** A tab's large title. Its children are round buttons. */
export function LargeTitleBar({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Bar>
      <Text
        role="heading"
        variant="largeTitle"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Bar>
  );
}

interface TopBarProps extends BarProps {
  /** Words are centered. Anything else fills the middle as it is. */
  title?: ReactNode;
  /** A drill-down goes back, and an editor closes. */
  exit?: 'back' | 'close';
}

/** The bar of a pushed screen. Its children are round buttons. */
export function TopBar({ title, exit = 'back', floating, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Bar floating={floating}>
      <RoundButton
        icon={exit === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${exit}`)}
        floating={floating}
        onPress={() => stack.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="strong"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  title: { flex: 1, pointerEvents: 'box-none' },
  actions: { minWidth: size.touch, flexDirection: 'row', gap: space.sm },
});
