import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { PASSCODE_LENGTH } from '../../domain/lock';

const SHAKE_OFFSETS = [-12, 10, -6, 4, 0];
const SHAKE_STEP_MS = 60;

interface PasscodeDotsProps {
  filledCount: number;
  /** The dots shake when it becomes true. */
  hasError: boolean;
}

export function PasscodeDots({ filledCount, hasError }: PasscodeDotsProps): ReactNode {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => {
    if (!hasError) return;
    const steps = SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [hasError, offset]);

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={`${filledCount} of ${PASSCODE_LENGTH} digits entered`}
        className="flex-row gap-4"
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 border-primary ${index < filledCount ? 'bg-primary' : 'bg-transparent'}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
