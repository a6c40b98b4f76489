import { renderHook } from '@testing-library/react-native';
import Color from 'color';
import { useColorScheme } from 'react-native';
import { usePalette } from './palette';
import { pins } from './pins';

const TONES = ['brand', 'wag', 'official', 'notice', 'danger'];

/** Each ground, with the colors of the words that are written on it. */
const INKS_ON = {
  floor: ['text', 'muted', ...TONES],
  card: ['text', 'muted', ...TONES],
  fill: ['text', 'muted', 'danger'],
  brand: ['onBrand'],
  text: ['floor'],
  lightbox: ['onScrim'],
  ...Object.fromEntries(TONES.map((tone) => [`${tone}Soft`, [tone, 'text', 'muted']])),
};
const PAIRS = Object.entries(INKS_ON).flatMap(([ground, inks]) => inks.map((ink) => [ink, ground]));

const contrast = (one, other) => Color(one).contrast(Color(other));

test.each(['light', 'dark'])('words keep a contrast of 4.5 in %s mode', async (scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const palette = (await renderHook(usePalette)).result.current;

  const tooFaint = PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5);

  expect(tooFaint).toEqual([]);
});

test('a pin’s white icon keeps a contrast of 3', () => {
  const tooFaint = Object.values(pins).filter(({ color }) => contrast(color, 'white') < 3);

  expect(tooFaint).toEqual([]);
});
