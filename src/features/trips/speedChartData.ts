import { scaleUtc } from 'd3-scale';

import type { Trip } from '../../lib/model/trip';
import { splitSegments, type RoutePoint } from '../../lib/overview/routePoint';
import { selectChartPoints } from '../../lib/overview/tripOverview';
import type { DateFormatter } from '../../lib/time/dateFormatter';
import { convertSpeedFromMps, type SpeedUnit } from '../../lib/units/speed';
import type { ChartSeries } from '../../ui/charts/chartGeometry';
import type { XAxis } from '../../ui/charts/ChartPlot';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** One line per segment, over epoch time. A GPS spike is cut at `maxSpeedMps`, which excludes spikes. */
export function buildSpeedSeries(
  route: readonly RoutePoint[],
  maxSpeedMps: number,
  unit: SpeedUnit,
): ChartSeries[] {
  const lines = splitSegments(selectChartPoints(route)).map((segment) =>
    segment.map(({ timestampMs, speedMps }) => ({
      x: timestampMs,
      y: convertSpeedFromMps(Math.min(speedMps, maxSpeedMps), unit),
    })),
  );
  return [{ lines, isFilled: true }];
}

/** Ticks fall on round times of the trip's own time zone. A tick at midnight shows the date. */
export function createTimeAxis(utcOffsetMinutes: Trip['utcOffsetMinutes'], formatDate: DateFormatter): XAxis {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  return {
    formatTick: (timeMs) =>
      formatDate(timeMs, utcOffsetMinutes, (timeMs + offsetMs) % DAY_MS === 0 ? 'dayMonth' : 'time'),
    selectTicks(startMs, endMs, maxCount) {
      const localScale = scaleUtc().domain([startMs + offsetMs, endMs + offsetMs]);
      // The count passed to ticks() is a hint, which the result can exceed.
      for (let count = maxCount; count > 0; count--) {
        const ticks = localScale.ticks(count).map((date) => date.getTime() - offsetMs);
        const minuteTicks = ticks.filter((timeMs) => timeMs % MINUTE_MS === 0);
        if (minuteTicks.length > 0 && minuteTicks.length < maxCount) return minuteTicks;
      }
      return [startMs];
    },
  };
}
