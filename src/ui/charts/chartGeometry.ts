import { bisector, extent, least, max, min, range } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { ColorRole } from '../../theme/palettes';

export interface ChartPoint {
  x: number;
  y: number;
}

export const DASH_PATTERNS = { solid: undefined, dashed: [8, 7], dotted: [0.1, 6] };

export interface ChartSeries {
  /** Each line is sorted by x. Nothing connects two lines. */
  lines: readonly (readonly ChartPoint[])[];
  /** The default is `primary`. */
  color?: ColorRole;
  dash?: keyof typeof DASH_PATTERNS;
  /** Tints the area between the line and zero. */
  isFilled?: boolean;
}

export interface ChartMarker extends ChartPoint {
  id: string;
}

export interface ChartScales {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  /** The last one is the top of the plot. */
  yTicks: number[];
}

/** Around the plot, in dp. It holds the tick labels. */
export const PLOT_MARGIN = { top: 10, right: 10, bottom: 24, left: 34 };
const MAX_Y_INTERVAL_COUNT = 4;
/** Times the power of ten below the span, largest first. */
const Y_STEP_FACTORS = [5, 2.5, 2, 1.5, 1, 0.5, 0.25];

/** A maximum that passes a tick by less than this fraction of the span is drawn on that tick. */
const OVERSHOOT_FRACTION = 0.005;

/** Removes the rounding error of binary fractions. */
const roundToDecimal = (value: number): number => Number(value.toPrecision(9));

/** Returns round ticks from `minY` (0 or less) to `maxY` or just above, with the step that wastes the least room. */
function selectYTicks(minY: number, maxY: number): number[] {
  const span = (maxY - minY) * (1 - OVERSHOOT_FRACTION);
  const magnitude = 10 ** Math.floor(Math.log10(span));
  const candidates = Y_STEP_FACTORS.map((factor) => roundToDecimal(factor * magnitude))
    .filter((step) => step >= span / MAX_Y_INTERVAL_COUNT && step < span)
    .map((step) => {
      const firstIndex = Math.ceil(roundToDecimal(minY / step));
      const lastIndex = Math.ceil((minY + span) / step);
      return range(firstIndex, lastIndex + 1).map((index) => roundToDecimal(index * step));
    });
  return least(candidates, (ticks) => ticks.at(-1)) ?? [0, maxY];
}

/** The y axis always includes zero and `minTopY`. A chart without extent on an axis gets an extent of 1. */
export function createChartScales(
  series: readonly ChartSeries[],
  width: number,
  height: number,
  minTopY = 0,
): ChartScales {
  const points = series.flatMap(({ lines }) => lines.flat());
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => x);
  const minY = Math.min(0, min(points, ({ y }) => y) ?? 0);
  const maxY = Math.max(minTopY, max(points, ({ y }) => y) ?? 0);
  const yTicks = selectYTicks(minY, maxY > minY ? maxY : 1);
  return {
    yTicks,
    xScale: scaleLinear()
      .domain([minX, maxX > minX ? maxX : minX + 1])
      .range([PLOT_MARGIN.left, width - PLOT_MARGIN.right])
      .clamp(true),
    yScale: scaleLinear()
      .domain([minY, yTicks.at(-1) ?? maxY])
      .range([height - PLOT_MARGIN.bottom, PLOT_MARGIN.top])
      .clamp(true),
  };
}

export function buildLinePath(lines: ChartSeries['lines'], { xScale, yScale }: ChartScales): string {
  const buildPath = line<ChartPoint>(
    ({ x }) => xScale(x),
    ({ y }) => yScale(y),
  ).digits(1);
  return lines.map((points) => buildPath(points)).join('');
}

export function buildAreaPath(lines: ChartSeries['lines'], { xScale, yScale }: ChartScales): string {
  const buildPath = area<ChartPoint>(
    ({ x }) => xScale(x),
    yScale(0),
    ({ y }) => yScale(y),
  ).digits(1);
  return lines.map((points) => buildPath(points)).join('');
}

const xBisector = bisector((point: ChartPoint) => point.x);

/** Returns the y of `series` at `x`, or null where none of its lines covers `x`. */
export function interpolateSeries({ lines }: ChartSeries, x: number): number | null {
  for (const points of lines) {
    const endIndex = xBisector.left(points, x);
    const start = points[endIndex - 1];
    const end = points[endIndex];
    if (end?.x === x) return end.y;
    if (start && end) return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
  }
  return null;
}

/** Half of a touch target, in dp. */
const MARKER_HIT_RADIUS = 24;

/** Returns the marker closest to `tapPosition` (dp) within a touch target. */
export function findMarkerAt(
  markers: readonly ChartMarker[],
  tapPosition: ChartPoint,
  { xScale, yScale }: ChartScales,
): ChartMarker | undefined {
  const measureDistance = ({ x, y }: ChartMarker): number =>
    Math.hypot(xScale(x) - tapPosition.x, yScale(y) - tapPosition.y);
  const marker = least(markers, measureDistance);
  return marker && measureDistance(marker) <= MARKER_HIT_RADIUS ? marker : undefined;
}
