import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

export function Tree({ transform, color }: { transform: string; color: string }): ReactNode {
  return (
    <Path
      d="M0-40 8-25H4.5L13-12H7.5L17 2H2v6h-4V2h-15l9.5-14H-13l8.5-13H-8Z"
      transform={transform}
      fill={color}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
