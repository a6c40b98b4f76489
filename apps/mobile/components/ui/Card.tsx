import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

export function Hairline(): ReactNode {
  return <View style={[styles.hairline, { backgroundColor: usePalette().hairline }]} />;
}

/** A card with room around free-form content. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().card;
  return <View style={[styles.card, styles.padded, { backgroundColor }]}>{children}</View>;
}

/** A card of rows or fields, with a hairline between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = usePalette().card;
  return (
    <View style={[styles.card, { backgroundColor }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Hairline />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.sm },
  hairline: { height: StyleSheet.hairlineWidth, marginLeft: space.lg },
});
