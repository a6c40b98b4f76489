import type { Point } from '@wagabout/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/app/use-services';
import { ZOOM } from '@/lib/map/camera';
import { usePalette } from '@/theme/palette';
import type { PinKind } from '@/theme/pins';
import { Pin } from './Pin';

interface Props {
  point: Point;
  pin: PinKind;
  height?: number;
}

/** A still map with one pin. It goes in a `RowCard`, or edge to edge as a screen's hero. */
export function PointMap({ point, pin, height = 160 }: Props): ReactNode {
  const { MapView } = useServices();
  return (
    <View style={{ height, backgroundColor: usePalette().fill }}>
      <MapView
        camera={{ center: point, zoom: ZOOM.street }}
        markers={[{ id: 'pin', point, view: <Pin kind={pin} large /> }]}
      />
    </View>
  );
}
