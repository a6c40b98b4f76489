import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/forms/Field';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/use-services';
import { usePinPicker, type PinnedAddress } from '@/hooks/map/use-pin-picker';
import type { PinKind } from '@/theme/pins';
import { space } from '@/theme/tokens';
import { AddressRow } from './AddressRow';
import { Pin } from './Pin';

interface Props extends PinnedAddress {
  pin: PinKind;
  error?: string;
}

/** A card with an address search, above a map that moves under a fixed pin. */
export function PinPicker({ pin, error, ...pinned }: Props): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const picker = usePinPicker(pinned);

  return (
    <RowCard>
      <SearchBox label={t('map.picker.search')} value={pinned.address} onChange={picker.type} />
      {picker.results.map((result, index) => (
        <AddressRow key={index} result={result} onPress={() => picker.pick(result)} />
      ))}
      <View>
        <View style={styles.map}>
          <MapView camera={picker.camera} onMove={picker.move} />
          <View style={[StyleSheet.absoluteFill, styles.pin, !pinned.point && styles.unset]}>
            <Pin kind={pin} />
          </View>
        </View>
        <Text aria-live="polite" variant="caption" color="muted" style={styles.hint}>
          {picker.hint}
        </Text>
        <FieldError message={error} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  pin: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unset: { opacity: 0.55 },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
