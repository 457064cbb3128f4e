import { useSafeAreaFrame } from 'react-native-safe-area-context';

const NARROW_WIDTH = 375;
const SHORT_HEIGHT = 720;

/** Artwork and titles shrink on a narrow or short phone, so that the controls stay in view. */
export function useScreenSize(): { height: number; isNarrow: boolean; isShort: boolean } {
  const { width, height } = useSafeAreaFrame();
  return { height, isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
