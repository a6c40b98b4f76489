import { useWindowDimensions } from 'react-native';

/** The narrowest screen on which two pieces of text fit side by side at their usual size. */
const WIDTH_FOR_TWO_TEXTS = 280;

/** True when the system's text is so large for this screen that words must stack. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < WIDTH_FOR_TWO_TEXTS;
}
