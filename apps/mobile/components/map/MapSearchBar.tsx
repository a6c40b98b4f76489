import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { Bar } from '@/components/ui/TopBar';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius } from '@/theme/tokens';

interface Props {
  value: string;
  onChange(text: string): void;
  /** Round buttons. */
  children: ReactNode;
}

export function MapSearchBar({ children, ...search }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Bar>
      <View style={[styles.search, { backgroundColor: usePalette().card }]}>
        <SearchBox label={t('map.search')} {...search} />
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, borderRadius: radius.round, boxShadow: floatingShadow },
});
