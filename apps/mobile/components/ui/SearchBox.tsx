import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Icon } from './Icon';
import { Input } from './Input';
import { Tappable } from './Tappable';

interface Props {
  /** What a screen reader says. */
  label: string;
  /** The label when left out. */
  placeholder?: string;
  value: string;
  onChange(text: string): void;
}

/** A search row. It goes in a `RowCard`, alone or above its results. */
export function SearchBox({ label, placeholder = label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="search" color="muted" size={20} />
      <Input
        label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <Tappable aria-label={t('common.clear')} hitSlop={space.md} onPress={() => onChange('')}>
          <Icon name="close-circle" color="muted" size={20} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  input: { flex: 1 },
});
