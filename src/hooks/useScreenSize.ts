import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 720;

/** Artwork and titles shrink on a small phone or with large text, so that the controls stay in view. */
export function useScreenSize(): { height: number; isNarrow: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return { height, isNarrow: width < NARROW_WIDTH, isShort: height / fontScale < SHORT_HEIGHT };
}
