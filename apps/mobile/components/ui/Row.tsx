import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/app/use-has-large-text';
import type { PressHandler } from '@/hooks/app/use-press';
import type { IconName } from '@/theme/icons';
import { size, space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  /** Makes the title bold, for a row that stands for a dog, an owner or a place. */
  strong?: boolean;
  detail?: string | null;
  value?: string;
  /** A text button or pill. Like the value, it goes under the title when text is large. */
  aside?: ReactNode;
  icon?: IconName;
  /** A photo or disc in place of the icon. */
  leading?: ReactNode;
  /** Takes the place of the chevron that a tappable row has. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function Row({
  title,
  strong,
  detail,
  value,
  aside,
  icon,
  leading,
  trailing,
  onPress,
}: Props): ReactNode {
  const hasLargeText = useHasLargeText();
  const extras = (
    <>
      {value ? (
        <Text
          color="muted"
          numberOfLines={hasLargeText ? 2 : 1}
          style={hasLargeText ? styles.valueBelow : styles.value}
        >
          {value}
        </Text>
      ) : null}
      {aside}
    </>
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color="brand" /> : leading}
      <View style={styles.words}>
        <Text variant={strong ? 'strong' : 'body'}>{title}</Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
        {hasLargeText && <View style={styles.below}>{extras}</View>}
      </View>
      {!hasLargeText && extras}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  const end = trailing ?? <Icon name="chevron-forward" color="muted" size={18} />;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {(isBusy) => (
        <>
          {content}
          {isBusy ? <Spinner /> : end}
        </>
      )}
    </Tappable>
  );
}

/** A row of red words, such as "Delete dog". Its handler asks first. */
export function DangerRow({ label, onPress }: { label: string; onPress: PressHandler }): ReactNode {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.row, styles.centered]}>
      {(isBusy) => (isBusy ? <Spinner color="danger" /> : <Text color="danger">{label}</Text>)}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  centered: { justifyContent: 'center' },
  words: { flex: 1, minWidth: '30%' },
  below: { alignItems: 'flex-start' },
  valueBelow: { alignSelf: 'stretch' },
  value: { flexShrink: 1, maxWidth: '55%' },
});
