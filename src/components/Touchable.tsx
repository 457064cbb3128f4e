import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_OPACITY, PRESSED_SCALE } from '../theme/motion';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  role?: Role;
  style?: ViewStyle;
  children: ReactNode;
}

/** The base of every control: a labelled target that shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : PRESSED_SCALE;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={isPressed ? { ...style, opacity: PRESSED_OPACITY, transform: [{ scale }] } : style}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...props}
    />
  );
}
