import * as Gluestack from '@gluestack-ui/themed';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme/palette';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { RoundButton } from './RoundButton';

const THUMB = 28;
const TRACK = 6;

interface Props {
  value: number;
  min: number;
  max: number;
  /** What a screen reader says of the buttons at each end. */
  lessLabel: string;
  moreLabel: string;
  onChange(value: number): void;
}

/** Picks a whole number by dragging. Its buttons move one step, and serve screen readers. */
export function Slider({ value, min, max, lessLabel, moreLabel, onChange }: Props): ReactNode {
  const palette = usePalette();
  const filled = { backgroundColor: palette.brand };
  return (
    <View style={styles.row}>
      <RoundButton
        icon="remove"
        label={lessLabel}
        disabled={value <= min}
        onPress={() => onChange(Math.ceil(value) - 1)}
      />
      <View aria-hidden style={styles.middle}>
        <Gluestack.Slider
          value={value}
          minValue={min}
          maxValue={max}
          step={1}
          onChange={onChange}
          style={styles.slider}
        >
          <Gluestack.SliderTrack
            hitSlop={(size.touch - TRACK) / 2}
            style={[styles.track, { backgroundColor: palette.hairline }]}
          >
            <Gluestack.SliderFilledTrack style={{ ...styles.filledTrack, ...filled }} />
          </Gluestack.SliderTrack>
          <Gluestack.SliderThumb
            hitSlop={(size.touch - THUMB) / 2}
            style={{ ...styles.thumb, ...filled }}
          />
        </Gluestack.Slider>
      </View>
      <RoundButton
        icon="add"
        label={moreLabel}
        disabled={value >= max}
        onPress={() => onChange(Math.floor(value) + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  middle: { flex: 1 },
  slider: { height: size.touch, justifyContent: 'center' },
  track: { width: '100%', height: TRACK, borderRadius: radius.round },
  filledTrack: { height: TRACK, borderRadius: radius.round },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
});
