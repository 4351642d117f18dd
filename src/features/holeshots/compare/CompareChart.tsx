import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import { joinMeasurement } from '../../../i18n/measurements';
import { translate } from '../../../i18n/translate';
import type { HoleshotWithSamples } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { AppText } from '../../../ui/AppText';
import { ChartCard } from '../../../ui/charts/ChartCard';
import { LineChart } from '../../../ui/charts/LineChart';
import { SegmentedControl } from '../../../ui/SegmentedControl';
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
import { getLineStyle, LineSwatch } from './LineSwatch';

const CHART_HEIGHT = 170;

export function CompareChart({ runs }: { runs: readonly HoleshotWithSamples[] }): ReactElement {
  const unit = useSetting('units');
  const [metricName, setMetricName] = useState<MetricName>('speed');
  const [cursorS, setCursorS] = useState<number | null>(null);
  const series = useMemo(
    () =>
      runs.map(({ samples }, index) => ({
        lines: [buildMetricLine(metricName, samples, unit)],
        ...getLineStyle(index),
      })),
    [runs, metricName, unit],
  );
  const cursorTime = cursorS === null ? undefined : formatCursorTime(cursorS);
  const cursorValues =
    cursorS === null ? [] : runs.map(({ samples }) => describeMetricAt(metricName, samples, cursorS, unit));
  const summary = runs.map(
    ({ holeshot, samples }) => `${holeshot.name}: ${summarizeMetric(metricName, samples, unit)}`,
  );

  return (
    <>
      <SegmentedControl
        label={translate('holeshots.chart.metricLabel')}
        options={METRIC_NAMES.map((value) => ({
          value,
          label: translate(`holeshots.chart.metric.${value}`),
        }))}
        value={metricName}
        onChange={setMetricName}
      />
      <ChartCard title={formatMetricTitle(metricName, unit)} detail={cursorTime}>
        <LineChart
          testID="holeshots.chart.compare"
          series={series}
          xAxis={TIME_AXIS}
          summary={summary.join('. ')}
          cursorX={cursorS}
          cursorText={cursorTime && `${cursorValues.map(joinMeasurement).join(', ')} ${cursorTime}`}
          onCursorChange={setCursorS}
          height={CHART_HEIGHT}
        />
        <View aria-hidden style={styles.readouts}>
          {cursorS === null && (
            <AppText variant="caption" color="mutedText">
              {translate('holeshots.chart.scrubHint')}
            </AppText>
          )}
          {cursorValues.map(({ value }, index) => (
            <View key={index} style={styles.readout}>
              <LineSwatch runIndex={index} />
              <AppText variant="captionStrong">{value}</AppText>
            </View>
          ))}
        </View>
      </ChartCard>
    </>
  );
}

const styles = StyleSheet.create({
  readouts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: SPACE.sm },
  readout: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
