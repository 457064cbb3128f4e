import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { Mood } from '../../domain/mood';
import { artworkColors as colors } from '../../theme/artworkColors';

const CLOUD_PATH = 'M27 68a18 18 0 0 1-2.6-35.8A24 24 0 0 1 70.3 30 19.1 19.1 0 0 1 69 68Z';
const EYES_PATH = 'M35 44a3 3 0 1 0 6 0 3 3 0 1 0-6 0M55 44a3 3 0 1 0 6 0 3 3 0 1 0-6 0';
const CHEEKS_PATH =
  'M25.4 52a4.6 3 0 1 0 9.2 0 4.6 3 0 1 0-9.2 0M61.4 52a4.6 3 0 1 0 9.2 0 4.6 3 0 1 0-9.2 0';

const FACE_STROKE = {
  fill: 'none',
  stroke: colors.face,
  strokeWidth: 3.2,
  strokeLinecap: 'round',
} as const;
const RAY_STROKE = { stroke: colors.sunRay, strokeWidth: 5, strokeLinecap: 'round' } as const;

const eyes = <Path d={EYES_PATH} fill={colors.face} />;
const cheeks = <Path d={CHEEKS_PATH} fill={colors.cheek} opacity={0.55} />;

const SHAPES: Record<Mood, ReactNode> = {
  1: (
    <>
      <Path
        d="M50 62 39 79h9l-4 14 17-20h-9l5-11Z"
        fill={colors.sunRay}
        stroke={colors.sunRay}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={CLOUD_PATH} fill={colors.cloud1} />
      <Path d="M33 44q5 2 9-3M63 44q-5 2-9-3M40 58q8-8 16 0" {...FACE_STROKE} />
    </>
  ),
  2: (
    <>
      <Path d={CLOUD_PATH} fill={colors.cloud2} />
      {eyes}
      <Path d="M42 57q6-4.5 12 0" {...FACE_STROKE} />
      <Path d="M32 76l-3 8M49 80l-3 8M66 76l-3 8" {...RAY_STROKE} stroke={colors.raindrop} />
    </>
  ),
  3: (
    <G transform="translate(0 7)">
      <Path d={CLOUD_PATH} fill={colors.cloud3} />
      {eyes}
      <Path d="M42 56h12" {...FACE_STROKE} />
    </G>
  ),
  4: (
    <>
      <Path d="M50.4 15.4l-2.8-2.8M66 9V5M81.6 15.4l2.8-2.8M88 31h4" {...RAY_STROKE} />
      <Circle cx={66} cy={31} r={16.5} fill={colors.sun} />
      <G transform="translate(-2 17) scale(0.96)">
        <Path d={CLOUD_PATH} fill={colors.cloud4} />
        {eyes}
        {cheeks}
        <Path d="M41 53q7 7 14 0" {...FACE_STROKE} />
      </G>
    </>
  ),
  5: (
    <>
      <Path
        d="M85 48h6M74.2 74.2l4.2 4.2M48 85v6M21.8 74.2l-4.2 4.2M11 48H5M21.8 21.8l-4.2-4.2M48 11V5M74.2 21.8l4.2-4.2"
        {...RAY_STROKE}
      />
      <Circle cx={48} cy={48} r={29.5} fill={colors.sun} />
      {cheeks}
      <Path d="M33.5 44q4.5-6 9 0M53.5 44q4.5-6 9 0" {...FACE_STROKE} />
      <Path
        d="M39 52h18a9 9.5 0 0 1-18 0Z"
        fill={colors.face}
        stroke={colors.face}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </>
  ),
};

interface MoodIconProps {
  mood: Mood;
  size: number;
}

/** Decorative: the text or label beside it names the mood. */
export const MoodIcon = memo(function MoodIcon({ mood, size }: MoodIconProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      {SHAPES[mood]}
    </Svg>
  );
});

/** A mood's character on a circle of its tint. */
export function MoodBadge({ mood, size }: MoodIconProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full bg-moodTint${mood}`}
      style={{ width: size, height: size }}
    >
      <MoodIcon mood={mood} size={Math.round(size * 0.78)} />
    </View>
  );
}
