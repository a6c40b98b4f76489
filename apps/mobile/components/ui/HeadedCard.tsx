import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';

interface Props {
  heading: ReactNode;
  children: ReactNode;
}

/** A list item with a card of its own: a row that names it, then its content and buttons. */
export function HeadedCard({ heading, children }: Props): ReactNode {
  return (
    <>
      {heading}
      <View style={styles.body}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
