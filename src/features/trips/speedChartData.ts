import { range } from 'd3-array';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Trip } from '../../lib/model/trip';
import { splitSegments, type RoutePoint } from '../../lib/overview/routePoint';
import { selectChartPoints } from '../../lib/overview/tripOverview';
import type { DateFormatter } from '../../lib/time/dateFormatter';
import { convertSpeedFromMps, type SpeedUnit } from '../../lib/units/speed';
import type { ChartSeries } from '../../ui/charts/chartGeometry';
import type { XAxis } from '../../ui/charts/ChartPlot';

/** A longer step is a whole number of days. */
const TICK_STEPS_MS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720].map(
  (minutes) => minutes * millisecondsInMinute,
);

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
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  return {
    formatTick: (timeMs) =>
      formatDate(
        timeMs,
        utcOffsetMinutes,
        (timeMs + offsetMs) % millisecondsInDay === 0 ? 'dayMonth' : 'time',
      ),
    selectTicks(startMs, endMs, minStepMs) {
      const stepMs =
        TICK_STEPS_MS.find((step) => step >= minStepMs) ??
        Math.ceil(minStepMs / millisecondsInDay) * millisecondsInDay;
      const firstTickMs = Math.ceil((startMs + offsetMs) / stepMs) * stepMs - offsetMs;
      return firstTickMs <= endMs ? range(firstTickMs, endMs + 1, stepMs) : [startMs];
    },
  };
}
