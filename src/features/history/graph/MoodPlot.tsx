import type { ReactNode } from 'react';
import { View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MoodIcon } from '../../../components/artwork/MoodIcon';
import { Text } from '../../../components/Text';
import { MOODS } from '../../../domain/mood';
import { useColors } from '../../../theme/colors';
import { PLOT_PADDING, toPixelX, toPixelY, type Plot } from './plot';

const AXIS_ICON_SIZE = 24;
const GRID_OVERHANG = PLOT_PADDING.right;
const TICK_WIDTH = 96;
/** Ticks have fixed positions, so larger text would overlap. The spoken summary has the figures. */
const MAX_TICK_FONT_SCALE = 1.2;

export interface Tick {
  x: number;
  text: string;
}

interface MoodPlotProps {
  plot: Plot;
  /** The spoken summary. */
  label: string;
  ticks: Tick[];
  /** SVG elements, drawn above the grid. */
  children: ReactNode;
}

/** Centers a tick on `x`, except that a tick at either end stays inside the grid. */
function getTickStyle(plot: Plot, x: number): TextStyle {
  if (x === 0) return { left: PLOT_PADDING.left - GRID_OVERHANG };
  if (x === plot.maxX) return { right: 0 };
  return { left: toPixelX(plot, x) - TICK_WIDTH / 2, width: TICK_WIDTH, textAlign: 'center' };
}

/** The grid and axes of a chart whose vertical axis is the five moods. */
export function MoodPlot({ plot, label, ticks, children }: MoodPlotProps): ReactNode {
  const gridPath = MOODS.map(
    (mood) => `M${PLOT_PADDING.left - GRID_OVERHANG} ${toPixelY(plot, mood)}H${plot.width}`,
  ).join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={plot.width} height={plot.height}>
        <Path d={gridPath} stroke={useColors().border} />
        {children}
      </Svg>
      {MOODS.map((mood) => (
        <View
          key={mood}
          className="absolute left-0"
          style={{ top: toPixelY(plot, mood) - AXIS_ICON_SIZE / 2 }}
        >
          <MoodIcon mood={mood} size={AXIS_ICON_SIZE} />
        </View>
      ))}
      <View className="h-4.5">
        {ticks.map(({ x, text }) => (
          <Text
            key={x}
            selectable={false}
            variant="tiny"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_TICK_FONT_SCALE}
            className="absolute top-0.5"
            style={{ fontSize: 11, lineHeight: 14, ...getTickStyle(plot, x) }}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
