import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { RowCard } from '../Card';
import { Section } from '../Section';

interface Props {
  title: string;
  cells: ReactNode[];
  columns?: number;
}

export function PickerGrid({ title, cells, columns = 6 }: Props): ReactNode {
  return (
    <Section title={title}>
      <RowCard>
        <View style={styles.grid}>
          {cells.map((cell, index) => (
            <View key={index} style={{ width: `${Math.floor(100 / columns)}%` }}>
              {cell}
            </View>
          ))}
        </View>
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: space.xs,
  },
});
