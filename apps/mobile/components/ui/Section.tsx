import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** A line of explanation under the card. */
  note?: string;
  children: ReactNode;
}

/** A small gray label over a card. */
export function Section({ title, note, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="captionStrong" color="muted" style={styles.inset}>
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color="muted" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  inset: { marginHorizontal: space.lg },
});
