import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/palette';
import { clusterColor, pins, positionDotColor, type PinKind } from '@/theme/pins';
import { floatingShadow, radius, space } from '@/theme/tokens';

interface DiscProps {
  color: string;
  size: number;
  children?: ReactNode;
}

/** The white-ringed shape of everything that sits on the map. */
function Disc({ color, size, children }: DiscProps): ReactNode {
  const borderColor = usePalette().onScrim;
  return (
    <View
      style={[styles.disc, { minWidth: size, height: size, backgroundColor: color, borderColor }]}
    >
      {children}
    </View>
  );
}

export function Pin({ kind, large }: { kind: PinKind; large?: boolean }): ReactNode {
  const { icon, color } = pins[kind];
  return (
    <Disc color={color} size={large ? 50 : 38}>
      <Icon name={icon} color="onScrim" size={large ? 24 : 18} />
    </Disc>
  );
}

export function ClusterPin({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Disc color={clusterColor} size={42}>
      <Text
        variant="secondaryStrong"
        color="onScrim"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count < 1000 ? count : t('map.thousands', { count: Math.round(count / 1000) })}
      </Text>
    </Disc>
  );
}

export function PositionDot(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.position')}>
      <Disc color={positionDotColor} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 3,
    boxShadow: floatingShadow,
  },
});
