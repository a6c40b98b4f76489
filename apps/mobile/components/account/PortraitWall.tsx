import { chunk } from 'es-toolkit/array/chunk';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { portraits } from '@/theme/portraits';
import { space } from '@/theme/tokens';

const ROWS = chunk(Object.entries(portraits), 4);

/** The tilted wall of dogs on Sign-in. It takes whatever height the words leave. */
export function PortraitWall(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.wall}>
        {ROWS.map((row, index) => (
          <View key={index} style={styles.row}>
            {row.map(([breed, portrait]) => (
              <Image key={breed} source={portrait} style={styles.portrait} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 140,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  wall: { position: 'absolute', gap: space.md, transform: [{ rotate: '-8deg' }] },
  row: { flexDirection: 'row', gap: space.md },
  portrait: { width: 120, height: 120, borderRadius: 28 },
});
