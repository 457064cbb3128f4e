import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { appIconColors } from '../../theme/artworkColors';
import { Tree } from './Tree';

const TREE_TRANSFORMS = ['translate(21 90) scale(1.1)', 'translate(100 92) scale(0.9)'];
const CORNER_RADIUS_RATIO = 0.24;

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{ borderRadius: size * CORNER_RADIUS_RATIO }}
    >
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Rect width={120} height={120} fill={appIconColors.sky} />
        <Circle cx={60} cy={62} r={38} fill={appIconColors.halo} />
        <Circle cx={60} cy={62} r={25} fill={appIconColors.sun} />
        <Path d="M0 80c30-10 70 6 120-6v46H0Z" fill={appIconColors.farHill} />
        <Path d="M0 92c34 0 40 10 60 10s30-10 60-10v28H0Z" fill={appIconColors.nearHill} />
        {TREE_TRANSFORMS.map((transform) => (
          <Tree key={transform} transform={transform} color={appIconColors.tree} />
        ))}
      </Svg>
    </View>
  );
}
