import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/components/chat/InboxButton';
import { MapFilterChips } from '@/components/map/MapFilterChips';
import { MapNotices } from '@/components/map/MapNotices';
import { MapSearchBar } from '@/components/map/MapSearchBar';
import { MapSheet } from '@/components/map/MapSheet';
import { PlacesMap } from '@/components/map/PlacesMap';
import { PlaceList } from '@/components/places/PlaceList';
import { PlacePreview } from '@/components/places/PlacePreview';
import { PlacesAtPoint } from '@/components/places/PlacesAtPoint';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { NO_FILTERS, useMapScreen } from '@/hooks/map/use-map-screen';
import { space } from '@/theme/tokens';

export function MapScreen(): ReactNode {
  const { t } = useTranslation();
  const { map, filters, isFiltered, showsList, canShowMap, ...screen } = useMapScreen();
  const [sheetHeight, setSheetHeight] = useState(0);
  const showsSheet = !showsList && Boolean(map.selectedPlace ?? map.selectedCluster);
  const bottomInset = showsSheet ? sheetHeight : 0;

  return (
    <Screen>
      {canShowMap && (
        // It stays under the list, so that its tiles are still there on the way back.
        <View aria-hidden={showsList} style={[StyleSheet.absoluteFill, showsList && styles.hidden]}>
          <PlacesMap map={map} bottomInset={bottomInset} onLoadFailed={screen.noteTilesFailed} />
        </View>
      )}
      <MapSearchBar value={screen.search} onChange={screen.setSearch}>
        {canShowMap && (
          <RoundButton
            icon={showsList ? 'map-outline' : 'list'}
            label={showsList ? t('map.showMap') : t('map.showList')}
            floating
            onPress={screen.toggleList}
          />
        )}
        <InboxButton floating />
      </MapSearchBar>
      <MapFilterChips filters={filters} onChange={screen.setFilters} floating={!showsList} />
      {showsList ? (
        <PlaceList
          anchor={screen.anchor}
          filters={filters}
          search={screen.search}
          onPickPlace={screen.openPlace}
          onPickArea={screen.goToArea}
          onClearFilters={isFiltered ? () => screen.setFilters(NO_FILTERS) : undefined}
          onRetryMap={canShowMap ? undefined : screen.retryMap}
        />
      ) : (
        <MapNotices
          places={map.places.data}
          isFiltered={isFiltered}
          onShowNearest={screen.toggleList}
        />
      )}
      <View
        style={[styles.buttons, showsList && styles.inOneRow, { bottom: bottomInset + space.lg }]}
      >
        {(!showsList || screen.isAway) && (
          <RoundButton icon="locate" label={t('map.recenter')} floating onPress={map.recenter} />
        )}
        <RoundButton
          icon="add"
          label={t('places.editor.add')}
          primary
          floating
          onPress={screen.addPlace}
        />
      </View>
      {showsSheet && (
        <MapSheet onHeightChange={setSheetHeight} onClose={map.deselect}>
          {map.selectedPlace && <PlacePreview place={map.selectedPlace} />}
          {map.selectedCluster && <PlacesAtPoint cluster={map.selectedCluster} filters={filters} />}
        </MapSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: 'none' },
  buttons: { position: 'absolute', right: space.lg, gap: space.sm },
  inOneRow: { flexDirection: 'row' },
});
