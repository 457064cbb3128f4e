import type { Mood } from '../../../domain/mood';

export const PLOT_PADDING = { top: 14, right: 8, bottom: 14, left: 38 };
export const MOOD_DOMAIN: [number, number] = [1, 5];

/** The geometry of a chart whose vertical axis is mood. */
export interface Plot {
  width: number;
  height: number;
  /** The value at the right end of the horizontal axis, which starts at 0. */
  maxX: number;
}

export interface PlotPoint {
  x: number;
  y: number;
  /** Selects the point's color. */
  mood: Mood;
}

export function toPixelX({ width, maxX }: Plot, x: number): number {
  return PLOT_PADDING.left + (x / maxX) * (width - PLOT_PADDING.left - PLOT_PADDING.right);
}

export function toPixelY({ height }: Plot, y: number): number {
  const [minY, maxY] = MOOD_DOMAIN;
  const innerHeight = height - PLOT_PADDING.top - PLOT_PADDING.bottom;
  return PLOT_PADDING.top + ((maxY - y) / (maxY - minY)) * innerHeight;
}

/** Returns the point that is horizontally nearest to `pixelX`. `points` must not be empty. */
export function findNearestPoint<Point extends PlotPoint>(
  plot: Plot,
  points: Point[],
  pixelX: number,
): Point {
  const getDistance = ({ x }: Point): number => Math.abs(toPixelX(plot, x) - pixelX);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
