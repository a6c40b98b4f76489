import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Menu } from '@/stores/overlay-store';
import { size, space } from '@/theme/tokens';
import { RowCard } from '../Card';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface Props extends Menu {
  answer(index: number | null): void;
}

export function MenuSheet({ title, items, answer }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={() => answer(null)}>
      <RowCard>
        {items.map(({ label, icon, destructive }, index) => (
          <Tappable key={index} onPress={() => answer(index)} style={styles.item}>
            {icon && <Icon name={icon} color={destructive ? 'danger' : 'brand'} />}
            <Text color={destructive ? 'danger' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Tappable>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
  },
  label: { flex: 1, paddingVertical: space.sm },
});
