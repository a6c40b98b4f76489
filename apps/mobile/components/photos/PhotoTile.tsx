import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useOverlays } from '@/hooks/app/use-overlays';
import type { PhotoSlot, PhotoSlots } from '@/hooks/photos/use-photo-slots';
import type { MenuAction } from '@/stores/overlay-store';
import { usePalette, type ColorName } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { Photo } from './Photo';

/** A tile does not grow with its words. */
function Caption({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <Text variant="captionStrong" color={color} centered maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

interface Props {
  slot: PhotoSlot;
  index: number;
  photos: PhotoSlots;
}

export function PhotoTile({ slot, index, photos }: Props): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useOverlays();
  const scrim = [StyleSheet.absoluteFill, styles.centered, { backgroundColor: usePalette().scrim }];
  const name = t('photos.numbered', { number: index + 1 });

  function openMenu(): Promise<void> {
    const makeFirst: MenuAction = {
      label: t('photos.makeFirst'),
      icon: 'star-outline',
      run: () => photos.makeFirst(slot),
    };
    const remove: MenuAction = {
      label: t('photos.remove'),
      icon: 'trash-outline',
      destructive: true,
      run: () => photos.remove(slot),
    };
    return showMenu(name, index === 0 ? [remove] : [makeFirst, remove]);
  }

  return (
    <View style={styles.tile}>
      <Tappable aria-label={name} onPress={openMenu} style={styles.fill}>
        {slot.isLocal ? (
          <Image source={{ uri: slot.id }} style={styles.fill} />
        ) : (
          <Photo photoKey={slot.id} style={styles.fill} />
        )}
        {index === 0 && photos.slots.length > 1 && (
          <View style={styles.badge}>
            <Pill label={t('photos.first')} />
          </View>
        )}
        {slot.key === null && slot.problem === null && (
          <View style={scrim}>
            <Spinner color="onScrim" />
            <Caption
              color="onScrim"
              text={t('photos.uploading', { percent: Math.round(slot.progress * 100) })}
            />
          </View>
        )}
      </Tappable>
      {slot.isUnusable && (
        <Tappable onPress={() => photos.remove(slot)} style={scrim}>
          <Icon name="trash-outline" color="onScrim" />
          <Caption color="onScrim" text={t('photos.remove')} />
        </Tappable>
      )}
      {slot.problem !== null && !slot.isUnusable && (
        <>
          <Tappable onPress={() => photos.retry(slot)} style={scrim}>
            <Icon name="refresh" color="onScrim" />
            <Caption color="onScrim" text={t('photos.retry')} />
          </Tappable>
          <Tappable
            aria-label={t('photos.remove')}
            onPress={() => photos.remove(slot)}
            style={styles.corner}
          >
            <Icon name="close-circle" color="onScrim" />
          </Tappable>
        </>
      )}
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress(): Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { brand: borderColor, card: backgroundColor } = usePalette();
  return (
    <Tappable
      onPress={onPress}
      style={[styles.tile, styles.centered, styles.dashed, { borderColor, backgroundColor }]}
    >
      {(isBusy) => (
        <>
          {isBusy ? (
            <Spinner color="brand" />
          ) : (
            <Icon name="camera-outline" color="brand" size={28} />
          )}
          <Caption color="brand" text={t('photos.add')} />
        </>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', gap: space.xs, padding: space.sm },
  dashed: { borderWidth: 2, borderStyle: 'dashed' },
  badge: { position: 'absolute', left: space.xs, bottom: space.xs },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    alignItems: 'flex-end',
  },
});
