import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { toPixel, type Size } from '@/lib/map/camera';
import type { Camera } from '@/services/map';

const COLORS = {
  light: { land: '#eeede5', street: '#ffffff', park: '#cfe8c6', water: '#b7dbf3' },
  dark: { land: '#323836', street: '#464e4b', park: '#2f4d39', water: '#27475f' },
};

/** The grid and the river are laid out from here, the south edge of downtown Austin. */
const ANCHOR = { lat: 30.2555, lng: -97.7431 };
const TILT_DEGREES = 17;
const SMALLEST_BLOCK = 64;
const BLOCKS_PER_PARK = 13;
const RIVER = { zoom: 13, width: 34, bend: 30, wavelength: 520 };

interface Props extends Size {
  camera: Camera;
}

/** An invented town that goes on forever: a street grid, parks and one river. */
export function DrawnTown({ camera: { center, zoom }, width, height }: Props): ReactNode {
  const colors = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const [middle, anchor] = [toPixel(center, zoom), toPixel(ANCHOR, zoom)];
  const [east, south] = [middle.x - anchor.x, middle.y - anchor.y];
  const tilt = (TILT_DEGREES * Math.PI) / 180;
  // The middle of the map, along the tilted grid's own axes.
  const x = east * Math.cos(tilt) + south * Math.sin(tilt);
  const y = south * Math.cos(tilt) - east * Math.sin(tilt);
  const reach = Math.ceil(Math.hypot(width, height) / 2);

  const block = SMALLEST_BLOCK * 2 ** (zoom % 1);
  const blocksAround = (at: number): number[] =>
    range(Math.floor((at - reach) / block), Math.ceil((at + reach) / block));
  const [columns, rows] = [blocksAround(x), blocksAround(y)];
  const streets = [
    ...columns.map((column) => `M${column * block - x} ${-reach}V${reach}`),
    ...rows.map((row) => `M${-reach} ${row * block - y}H${reach}`),
  ];
  const parks = columns.flatMap((column) =>
    rows
      .filter((row) => ((column * 73) ^ (row * 151)) % BLOCKS_PER_PARK === 0)
      .map((row) => `M${column * block - x} ${row * block - y}h${block}v${block}h${-block}z`),
  );

  const scale = 2 ** (zoom - RIVER.zoom);
  const river = range(-reach, reach, 8).map((along) => {
    const phase = (2 * Math.PI * (along + x)) / (RIVER.wavelength * scale);
    return `${along} ${RIVER.bend * scale * Math.sin(phase) - y}`;
  });

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.land} />
      <G transform={`translate(${width / 2} ${height / 2}) rotate(${TILT_DEGREES})`}>
        <Path d={parks.join('')} fill={colors.park} />
        <Path d={streets.join('')} stroke={colors.street} strokeWidth={5} />
        <Path
          d={`M${river.join('L')}`}
          fill="none"
          stroke={colors.water}
          strokeWidth={RIVER.width * scale}
        />
      </G>
    </Svg>
  );
}
