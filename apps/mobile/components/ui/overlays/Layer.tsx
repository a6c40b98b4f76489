import { Modal } from '@gluestack-ui/themed';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useProvided } from '@/hooks/app/use-provided';
import { OverlayStoreContext } from '@/stores/overlay-store';
import { usePalette } from '@/theme/palette';

interface Props {
  position: ViewStyle['justifyContent'];
  onClose(): void;
  children: ReactNode;
}

/** Dims the app under its children. A tap outside them, or Android's back button, closes it. */
export function Layer({ position, onClose, children }: Props): ReactNode {
  const backgroundColor = usePalette().scrim;
  const { setState } = useProvided(OverlayStoreContext);

  useEffect(() => {
    Keyboard.dismiss();
    setState(({ layerCount }) => ({ layerCount: layerCount + 1 }));
    return () => setState(({ layerCount }) => ({ layerCount: layerCount - 1 }));
  }, [setState]);

  return (
    <Modal
      isOpen
      onClose={onClose}
      onAccessibilityEscape={onClose}
      aria-modal
      style={[styles.layer, { justifyContent: position }]}
    >
      <Pressable
        aria-hidden
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      />
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { width: '100%', height: '100%', alignItems: 'center' },
});
