import { Fragment, memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors, type ColorToken } from '../../theme/colors';
import { Tree } from './Tree';

interface Layer {
  hillPath: string;
  hillColor: ColorToken;
  treeColor: ColorToken;
  treeTransforms: string[];
}

const LAYERS: Layer[] = [
  {
    hillPath: 'M0 58C50 34 96 36 150 54s104 8 148-8 70-12 92-4v68H0Z',
    hillColor: 'hillFar',
    treeColor: 'hillMiddle',
    treeTransforms: [
      'translate(262 58) scale(0.4)',
      'translate(276 53) scale(0.5)',
      'translate(96 44) scale(0.36)',
    ],
  },
  {
    hillPath: 'M0 70c56-8 104 12 170 12s140-26 220-14v42H0Z',
    hillColor: 'hillMiddle',
    treeColor: 'hillNear',
    treeTransforms: ['translate(62 76) scale(0.6)', 'translate(322 72) scale(0.62)'],
  },
  {
    hillPath: 'M0 86c70-4 120 16 195 16s130-20 195-16v24H0Z',
    hillColor: 'hillNear',
    treeColor: 'tree',
    treeTransforms: [
      'translate(16 86) scale(1.15)',
      'translate(41 90) scale(0.85)',
      'translate(349 90) scale(0.9)',
      'translate(375 86) scale(1.25)',
    ],
  },
];

/** Hills and trees as wide as the parent. The parent's background is the sky. */
export const Landscape = memo(function Landscape({
  className = '',
}: {
  className?: string;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden className={`pointer-events-none aspect-[39/11] w-full ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 390 110" preserveAspectRatio="xMidYMax slice">
        {LAYERS.map(({ hillPath, hillColor, treeColor, treeTransforms }) => (
          <Fragment key={hillColor}>
            <Path d={hillPath} fill={colors[hillColor]} />
            {treeTransforms.map((transform) => (
              <Tree key={transform} transform={transform} color={colors[treeColor]} />
            ))}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
});
