import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors, type ColorToken } from '../theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}

interface IconBadgeProps {
  name: IconName;
  size?: number;
  tone?: 'primary' | 'danger';
}

/** An icon on a tinted circle. */
export function IconBadge({ name, size = 34, tone = 'primary' }: IconBadgeProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full bg-${tone}Tint`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
