// The only module that imports Victory. Its series draw into MoodPlot's Svg with the plain shapes
// below, because Victory's own container captures every touch and its own shapes pass
// accessibilityHint to SVG elements that do not support it.
import { memo, type ComponentProps, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { VictoryScatter } from 'victory-native/lib/components/victory-scatter';

import { useColors } from '../../../theme/colors';
import { MOOD_DOMAIN, PLOT_PADDING, type Plot, type PlotPoint } from './plot';

interface SeriesProps {
  plot: Plot;
  points: PlotPoint[];
}

type FrameProps = Pick<
  ComponentProps<typeof VictoryLine>,
  'standalone' | 'width' | 'height' | 'padding' | 'domain' | 'groupComponent'
>;

function getFrameProps({ width, height, maxX }: Plot): FrameProps {
  return {
    standalone: false,
    width,
    height,
    padding: PLOT_PADDING,
    domain: { x: [0, maxX], y: MOOD_DOMAIN },
    groupComponent: <SeriesGroup />,
  };
}

function SeriesGroup({ children }: { children?: ReactNode }): ReactNode {
  return <G>{children}</G>;
}

/** Victory supplies `d`. */
function LinePath({ d, strokeWidth }: { d?: string; strokeWidth: number }): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={useColors().primary}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Joins the points whose x values are consecutive integers, and leaves a gap at every other x. */
export const LineSeries = memo(function LineSeries({
  plot,
  points,
  strokeWidth,
}: SeriesProps & { strokeWidth: number }): ReactNode {
  const yByX = new Map(points.map(({ x, y }) => [x, y]));
  const data = Array.from({ length: plot.maxX + 1 }, (_, x) => ({ x, y: yByX.get(x) ?? null }));
  return (
    <VictoryLine
      {...getFrameProps(plot)}
      data={data}
      dataComponent={<Curve pathComponent={<LinePath strokeWidth={strokeWidth} />} />}
    />
  );
});

interface MoodDotProps {
  radius: number;
  /** Victory supplies `x` and `y`, in pixels, and `datum`. */
  x?: number;
  y?: number;
  datum?: PlotPoint;
}

export function MoodDot({ x, y, datum, radius }: MoodDotProps): ReactNode {
  const colors = useColors();
  return (
    datum && (
      <Circle cx={x} cy={y} r={radius} fill={colors[`mood${datum.mood}`]} stroke={colors.surface} />
    )
  );
}

export const DotSeries = memo(function DotSeries({
  plot,
  points,
  radius,
}: SeriesProps & { radius: number }): ReactNode {
  return (
    <VictoryScatter
      {...getFrameProps(plot)}
      data={points}
      dataComponent={<MoodDot radius={radius} />}
    />
  );
});
