import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SearchBox } from '@/components/ui/SearchBox';
import { Bar } from '@/components/ui/TopBar';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius } from '@/theme/tokens';

const WIDTH_FOR_FULL_PLACEHOLDER = 375;

interface Props {
  value: string;
  onChange(text: string): void;
  /** Round buttons. */
  children: ReactNode;
}

export function MapSearchBar({ children, ...search }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const placeholder =
    width / fontScale < WIDTH_FOR_FULL_PLACEHOLDER ? t('map.searchShort') : undefined;
  return (
    <Bar>
      <View style={[styles.search, { backgroundColor: usePalette().card }]}>
        <SearchBox label={t('map.search')} placeholder={placeholder} {...search} />
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, borderRadius: radius.round, boxShadow: floatingShadow },
});
