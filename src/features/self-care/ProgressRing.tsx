import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/Text';
import type { ChecklistProgress } from '../../domain/task';
import { useColors } from '../../theme/colors';
import { durations } from '../../theme/motion';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 10, fill: 'none' };

interface ProgressRingProps extends ChecklistProgress {
  size: number;
}

/** Decorative: its parent gives the counts to a screen reader. */
export function ProgressRing({ completedCount, totalCount, size }: ProgressRingProps): ReactNode {
  const { primary } = useColors();
  const remainingLength = CIRCUMFERENCE * (1 - completedCount / totalCount);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(remainingLength, { duration: durations.long }),
    // The round cap of an empty arc would be drawn as a dot.
    strokeOpacity: withTiming(completedCount === 0 ? 0 : 1, { duration: durations.long }),
  }));
  const text = `${completedCount}/${totalCount}`;
  const fontSize = Math.round(size * (text.length > 3 ? 0.23 : 0.27));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle {...CIRCLE_PROPS} stroke={primary} strokeOpacity={0.18} />
        <AnimatedCircle
          {...CIRCLE_PROPS}
          stroke={primary}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90 50 50)"
          animatedProps={arcProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {/* The ring cannot grow with the system's text size, so neither does its text. */}
        <Text
          variant="captionStrong"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}
