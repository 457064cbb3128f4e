import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { artworkColors } from '../../theme/artworkColors';

/** The sky's artwork before a mood is chosen. */
export function Sun({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={38} fill={artworkColors.sun} opacity={0.3} />
      <Circle cx={48} cy={48} r={26} fill={artworkColors.sun} />
    </Svg>
  );
}
