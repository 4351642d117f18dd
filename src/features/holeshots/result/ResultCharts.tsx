import { useMemo, useState, type ReactElement } from 'react';

import { useSetting } from '../../../hooks/useSetting';
import { joinMeasurement } from '../../../i18n/measurements';
import type { HoleshotSample, Milestone } from '../../../lib/model/holeshot';
import { convertSpeedFromMps } from '../../../lib/units/speed';
import { ChartCard } from '../../../ui/charts/ChartCard';
import type { ChartMarker } from '../../../ui/charts/chartGeometry';
import { LineChart } from '../../../ui/charts/LineChart';
import {
  buildMetricLine,
  describeMetricAt,
  formatCursorTime,
  formatMetricTitle,
  METRIC_NAMES,
  summarizeMetric,
  TIME_AXIS,
  type MetricName,
} from '../chartMetrics';

const CHART_HEIGHT = 124;

interface MetricChartProps {
  metricName: MetricName;
  samples: readonly HoleshotSample[];
  markers?: readonly ChartMarker[];
  cursorS: number | null;
  onCursorChange: (tS: number) => void;
}

function MetricChart({
  metricName,
  samples,
  markers,
  cursorS,
  onCursorChange,
}: MetricChartProps): ReactElement {
  const unit = useSetting('units');
  const series = useMemo(
    () => [{ lines: [buildMetricLine(metricName, samples, unit)], isFilled: true }],
    [metricName, samples, unit],
  );
  const readout =
    cursorS === null
      ? null
      : {
          value: joinMeasurement(describeMetricAt(metricName, samples, cursorS, unit)),
          detail: formatCursorTime(cursorS),
        };

  return (
    <ChartCard title={formatMetricTitle(metricName, unit)} {...readout}>
      <LineChart
        testID={`holeshots.chart.${metricName}`}
        series={series}
        xAxis={TIME_AXIS}
        markers={markers}
        summary={summarizeMetric(metricName, samples, unit)}
        cursorX={cursorS}
        cursorText={readout ? `${readout.value} ${readout.detail}` : undefined}
        onCursorChange={onCursorChange}
        height={CHART_HEIGHT}
      />
    </ChartCard>
  );
}

interface ResultChartsProps {
  samples: readonly HoleshotSample[];
  milestones: readonly Milestone[];
}

/** Speed, acceleration and distance over time, with one cursor. */
export function ResultCharts({ samples, milestones }: ResultChartsProps): ReactElement {
  const unit = useSetting('units');
  const [cursorS, setCursorS] = useState<number | null>(null);
  const markers = milestones.map(({ speedMps, tS }) => ({
    id: String(speedMps),
    x: tS,
    y: convertSpeedFromMps(speedMps, unit),
  }));

  return (
    <>
      {METRIC_NAMES.map((metricName) => (
        <MetricChart
          key={metricName}
          metricName={metricName}
          samples={samples}
          markers={metricName === 'speed' ? markers : undefined}
          cursorS={cursorS}
          onCursorChange={setCursorS}
        />
      ))}
    </>
  );
}
