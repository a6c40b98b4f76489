import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useBackButton } from '@/hooks/app/use-back-button';
import { usePalette } from '@/theme/palette';
import { floatingShadow, space } from '@/theme/tokens';

const HANDLE_HEIGHT = 24;
const MAX_SHARE_OF_SCREEN = 0.42;

interface Props {
  onHeightChange(height: number): void;
  onClose(): void;
  children: ReactNode;
}

/** A card at the foot of the map, which stays usable above it. A swipe down closes it. */
export function MapSheet({ onHeightChange, onClose, children }: Props): ReactNode {
  const palette = usePalette();
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_SCREEN;
  useBackButton(true, onClose);
  return (
    <BottomSheet
      // Otherwise VoiceOver reads the sheet as one element, and cannot reach its buttons.
      accessible={false}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      onClose={onClose}
      backgroundStyle={[styles.background, { backgroundColor: palette.card }]}
      handleIndicatorStyle={{ backgroundColor: palette.hairline }}
    >
      <BottomSheetScrollView
        onContentSizeChange={(_width: number, height: number) =>
          onHeightChange(Math.min(height + HANDLE_HEIGHT, maxHeight))
        }
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    boxShadow: floatingShadow,
  },
});
