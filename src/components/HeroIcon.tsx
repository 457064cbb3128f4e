import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

const SIZES = {
  medium: { className: 'h-18 w-18', iconSize: 34 },
  large: { className: 'h-28 w-28', iconSize: 54 },
};

/** An icon on a circle of the surface color, for a Screen's hero. */
export function HeroIcon({ name, size }: { name: IconName; size: keyof typeof SIZES }): ReactNode {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center rounded-full bg-surface ${className}`}>
      <Icon name={name} size={iconSize} color="primary" />
    </View>
  );
}
