import { max } from 'd3-array';

import { describeSpeed, joinMeasurement, type Measurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { createSeries, interpolateValue } from '../../lib/holeshot/series';
import type { HoleshotSample } from '../../lib/model/holeshot';
import { convertSpeedFromMps, type SpeedUnit } from '../../lib/units/speed';
import type { ChartPoint } from '../../ui/charts/chartGeometry';
import type { XAxis } from '../../ui/charts/ChartPlot';
import {
  convertRunDistance,
  describeAcceleration,
  describeRunDistance,
  formatRunTime,
  NO_MEASUREMENT,
} from './holeshotText';

export const METRIC_NAMES = ['speed', 'acceleration', 'distance'] as const;
export type MetricName = (typeof METRIC_NAMES)[number];

interface Metric {
  field: keyof HoleshotSample;
  convertValue(value: number, unit: SpeedUnit): number;
  describeValue(value: number, unit: SpeedUnit): Measurement;
}

const METRICS: Record<MetricName, Metric> = {
  speed: { field: 'speedMps', convertValue: convertSpeedFromMps, describeValue: describeSpeed },
  acceleration: { field: 'accelG', convertValue: (accelG) => accelG, describeValue: describeAcceleration },
  distance: { field: 'distanceM', convertValue: convertRunDistance, describeValue: describeRunDistance },
};

export const TIME_AXIS: XAxis = {
  formatTick: (tS) => joinMeasurement({ value: String(tS), unit: translate('common.unit.seconds') }),
};

export function buildMetricLine(
  name: MetricName,
  samples: readonly HoleshotSample[],
  unit: SpeedUnit,
): ChartPoint[] {
  const { field, convertValue } = METRICS[name];
  return samples.map((sample) => ({ x: sample.tS, y: convertValue(sample[field], unit) }));
}

/** "Speed · km/h" */
export function formatMetricTitle(name: MetricName, unit: SpeedUnit): string {
  return translate('holeshots.chart.title', {
    metric: translate(`holeshots.chart.metric.${name}`),
    unit: METRICS[name].describeValue(0, unit).unit,
  });
}

export function describeMetricAt(
  name: MetricName,
  samples: readonly HoleshotSample[],
  tS: number,
  unit: SpeedUnit,
): Measurement {
  if (tS > (samples.at(-1)?.tS ?? 0)) return NO_MEASUREMENT;
  const { field, describeValue } = METRICS[name];
  const series = createSeries(samples, (sample) => sample[field]);
  return describeValue(interpolateValue(series, tS), unit);
}

export function formatCursorTime(tS: number): string {
  return translate('holeshots.chart.atTime', { time: formatRunTime(tS) });
}

/** What a screen reader says in place of the line. */
export function summarizeMetric(
  name: MetricName,
  samples: readonly HoleshotSample[],
  unit: SpeedUnit,
): string {
  const { field, describeValue } = METRICS[name];
  return translate('holeshots.chart.summary', {
    metric: translate(`holeshots.chart.metric.${name}`),
    time: formatRunTime(samples.at(-1)?.tS ?? 0),
    value: joinMeasurement(describeValue(max(samples, (sample) => sample[field]) ?? 0, unit)),
  });
}
