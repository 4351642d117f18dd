import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { describeSpeed, joinMeasurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { Waypoint } from '../../lib/model/waypoint';
import { interpolatePoint, type RoutePoint } from '../../lib/overview/routePoint';
import type { TripOverview } from '../../lib/overview/tripOverview';
import { convertSpeedFromMps } from '../../lib/units/speed';
import { ChartCard } from '../../ui/charts/ChartCard';
import { LineChart } from '../../ui/charts/LineChart';
import { Notice } from '../../ui/Notice';
import { RetryNotice } from '../../ui/RetryViews';
import { LoadingPanel } from '../../ui/StatusPanel';
import type { AsyncValue } from '../../ui/useAsyncValue';
import { buildSpeedSeries, createTimeAxis } from './speedChartData';

const CHART_HEIGHT = 136;
/** In the display unit. */
const MIN_TOP_SPEED = 3;

interface ChartControls {
  trip: Trip;
  /** Marked on the line. */
  waypoints: readonly Waypoint[];
  selectedWaypointId?: string | null;
  /** Without it, a tap on a mark moves the cursor. */
  onWaypointPress?: (waypointId: string) => void;
  cursor: Pick<RoutePoint, 'timestampMs' | 'speedMps'> | null;
  /** The point is on the route, never in a pause. */
  onCursorChange: (point: RoutePoint) => void;
}

function RouteSpeedChart(props: ChartControls & { route: readonly RoutePoint[] }): ReactElement {
  const { trip, route, waypoints, cursor, onCursorChange } = props;
  const { maxSpeedMps, utcOffsetMinutes } = trip;
  const { formatDate } = useRuntime();
  const unit = useSetting('units');
  const series = useMemo(() => buildSpeedSeries(route, maxSpeedMps, unit), [route, maxSpeedMps, unit]);
  const xAxis = useMemo(() => createTimeAxis(utcOffsetMinutes, formatDate), [utcOffsetMinutes, formatDate]);
  const markers = useMemo(
    () =>
      waypoints.map(({ id, t, speedMps }) => ({
        id,
        x: Date.parse(t),
        y: convertSpeedFromMps(speedMps, unit),
      })),
    [waypoints, unit],
  );

  const formatSpeed = (speedMps: number): string => joinMeasurement(describeSpeed(speedMps, unit));
  const readout = cursor && {
    value: formatSpeed(cursor.speedMps),
    detail: translate('trips.chart.atTime', {
      time: formatDate(cursor.timestampMs, utcOffsetMinutes, 'time'),
    }),
  };

  function moveCursor(timestampMs: number): void {
    const point = interpolatePoint(route, Math.round(timestampMs));
    if (point) onCursorChange({ ...point, speedMps: Math.min(point.speedMps, maxSpeedMps) });
  }

  return (
    <ChartCard
      title={translate('trips.chart.title', { unit: translate(`common.speedUnit.${unit}`) })}
      value={readout?.value}
      detail={readout?.detail ?? translate('trips.chart.hint')}
    >
      <LineChart
        testID="trip.speedChart"
        height={CHART_HEIGHT}
        minTopY={MIN_TOP_SPEED}
        series={series}
        xAxis={xAxis}
        summary={translate('trips.chart.summary', {
          average: formatSpeed(trip.avgSpeedMps),
          max: formatSpeed(maxSpeedMps),
        })}
        markers={markers}
        selectedMarkerId={props.selectedWaypointId}
        onMarkerPress={props.onWaypointPress}
        cursorX={cursor?.timestampMs}
        cursorText={readout ? `${readout.value} ${readout.detail}` : undefined}
        onCursorChange={moveCursor}
      />
    </ChartCard>
  );
}

/** The speed chart of a saved trip, with its loading, failed and empty states. */
export function TripSpeedChart({
  overview,
  ...controls
}: ChartControls & { overview: AsyncValue<TripOverview> }): ReactElement {
  const unit = useSetting('units');

  if (overview.status === 'loading') {
    return (
      <ChartCard title={translate('trips.chart.title', { unit: translate(`common.speedUnit.${unit}`) })}>
        <View style={styles.placeholder}>
          <LoadingPanel />
        </View>
      </ChartCard>
    );
  }
  if (overview.status === 'failed') {
    return (
      <RetryNotice
        title={translate('trips.routeFailed')}
        message={translate('trips.loadFailedHint')}
        onRetry={overview.retry}
      />
    );
  }
  if (overview.value.route.length < 2) {
    return <Notice tone="info" icon="chart-line" message={translate('trips.chart.tooShort')} />;
  }
  return <RouteSpeedChart route={overview.value.route} {...controls} />;
}

const styles = StyleSheet.create({ placeholder: { height: CHART_HEIGHT } });
