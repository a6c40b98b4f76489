import { useColorScheme } from 'react-native';

const light = {
  floor: '#f3f4f2',
  card: '#ffffff',
  fill: '#e7e9e6',
  hairline: '#dfe2de',
  text: '#151a18',
  muted: '#5f6763',
  brand: '#0a7d5a',
  brandSoft: '#e6f6ef',
  onBrand: '#ffffff',
  wag: '#b4480b',
  wagSoft: '#fdeedd',
  official: '#4b44c4',
  officialSoft: '#ebeafc',
  notice: '#855600',
  noticeSoft: '#fcf0cf',
  danger: '#c02b26',
  dangerSoft: '#fde9e7',
  scrim: 'rgba(0, 0, 0, 0.6)',
  onScrim: '#ffffff',
  lightbox: '#000000',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

/** A color that means something, and has a soft ground to sit on. */
export type Tone = 'brand' | 'wag' | 'official' | 'notice' | 'danger';

const dark: Palette = {
  ...light,
  floor: '#0c0f0e',
  card: '#1a1f1d',
  fill: '#29302d',
  hairline: '#2e3532',
  text: '#f3f5f4',
  muted: '#a0aaa5',
  brand: '#43cf9f',
  brandSoft: '#12352a',
  onBrand: '#05241a',
  wag: '#ffab6b',
  wagSoft: '#3c2513',
  official: '#b1adff',
  officialSoft: '#26244d',
  notice: '#f3c862',
  noticeSoft: '#382c0d',
  danger: '#ff8f88',
  dangerSoft: '#421a18',
};

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? dark : light;
}
