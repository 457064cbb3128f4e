import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors, type ColorToken } from '../../theme/colors';
import { durations } from '../../theme/motion';

/** Fills its parent with `color`, and cross-fades when `color` changes. */
export function Sky({ color }: { color: ColorToken }): ReactNode {
  const colorValue = useColors()[color];
  const style = useAnimatedStyle(() => ({
    backgroundColor: withTiming(colorValue, { duration: durations.medium }),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]} />;
}
