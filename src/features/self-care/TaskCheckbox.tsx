import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { durations, springConfig } from '../../theme/motion';

interface TaskCheckboxProps {
  label: string;
  isChecked: boolean;
  onPress(): void;
}

export function TaskCheckbox({ label, isChecked, onPress }: TaskCheckboxProps): ReactNode {
  const markStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration: durations.short }),
    transform: [{ scale: withSpring(isChecked ? 1 : 0.4, springConfig) }],
  }));
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className="justify-center pl-4 pr-3"
    >
      <View>
        <View className="h-7 w-7 rounded-full border-2 border-textSecondary" />
        <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
          <View className="flex-1 items-center justify-center rounded-full bg-primary">
            <Icon name="checkmark" size={18} color="primaryForeground" />
          </View>
        </Animated.View>
      </View>
    </Touchable>
  );
}
