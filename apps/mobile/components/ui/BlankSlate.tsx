import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/theme/icons';
import { radius, space } from '@/theme/tokens';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface Props {
  /** A bundled picture, or an icon's name. */
  art: number | IconName;
  title: string;
  detail?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is not there, and says what to do about it. */
export function BlankSlate({ art, title, detail, children }: Props): ReactNode {
  return (
    <View style={styles.slate}>
      {typeof art === 'string' ? (
        <IconDisc icon={art} size={88} />
      ) : (
        <Image source={art} style={styles.picture} />
      )}
      <Text variant="heading" centered>
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" color="muted" centered>
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: { alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 56 },
  picture: { width: 148, height: 148, borderRadius: radius.round, marginBottom: space.sm },
});
