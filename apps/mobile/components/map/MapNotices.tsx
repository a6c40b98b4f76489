import type { PlaceMap } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApproximateLocationBanner } from '@/components/account/ApproximateLocationBanner';
import { Banner } from '@/components/ui/Banner';
import { Spinner } from '@/components/ui/Spinner';
import { space } from '@/theme/tokens';

interface Props {
  places: PlaceMap | undefined;
  isFiltered: boolean;
  onShowNearest(): void;
}

/** What floats under the filters: the map is loading, or empty here, or unsure where the owner is. */
export function MapNotices({ places, isFiltered, onShowNearest }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.notices}>
      <ApproximateLocationBanner />
      {!places && <Spinner />}
      {places?.items.length === 0 && places.clusters.length === 0 && (
        <Banner
          icon="paw-outline"
          tone="brand"
          message={isFiltered ? t('map.empty.noMatchHere') : t('map.empty.noneHere')}
          action={{ label: t('map.empty.showNearest'), onPress: onShowNearest }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: space.sm, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
});
