import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { clampValue } from '../../lib/math/clamp';
import { useTheme } from '../../theme/theme';
import { useLayoutSize } from '../useLayoutSize';
import {
  createChartScales,
  findMarkerAt,
  interpolateSeries,
  PLOT_MARGIN,
  type ChartMarker,
  type ChartSeries,
} from './chartGeometry';
import { ChartPlot, type XAxis } from './ChartPlot';

const DEFAULT_HEIGHT = 140;
/** A drag scrubs once it has moved this far sideways. A drag that first moves vertically scrolls. */
const DRAG_THRESHOLD = 8;
const DOT_RADIUS = { smallMarker: 2.5, marker: 5.5, cursor: 6, selectedMarker: 9 };
const MAX_LARGE_MARKER_COUNT = 20;
const ACCESSIBLE_STEP_COUNT = 20;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LineChartProps {
  /** In display units. Keep its identity stable, like that of `xAxis`. */
  series: readonly ChartSeries[];
  xAxis: XAxis;
  /** Spoken in place of the drawing. */
  summary: string;
  markers?: readonly ChartMarker[];
  selectedMarkerId?: string | null;
  onMarkerPress?: (markerId: string) => void;
  cursorX?: number | null;
  /** The values at the cursor, as spoken. */
  cursorText?: string;
  /** Called for a drag, a tap or a screen reader's step. */
  onCursorChange?: (x: number) => void;
  /** The y axis reaches at least this value, so that noise near zero does not fill the chart. */
  minTopY?: number;
  height?: number;
  testID?: string;
}

export function LineChart(props: LineChartProps): ReactElement {
  const { series, xAxis, markers = [], cursorX = null, onCursorChange, onMarkerPress } = props;
  const { height = DEFAULT_HEIGHT, minTopY } = props;
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const scales = useMemo(
    () => createChartScales(series, width, height, minTopY),
    [series, width, height, minTopY],
  );
  const { xScale, yScale } = scales;

  const moveCursor = ({ x }: { x: number }): void => onCursorChange?.(xScale.invert(x));
  const scrubGesture = Gesture.Pan()
    .withTestId(`${props.testID}.scrub`)
    .runOnJS(true)
    .enabled(onCursorChange !== undefined)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tapGesture = Gesture.Tap()
    .withTestId(`${props.testID}.tap`)
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      const marker = findMarkerAt(markers, event, scales);
      if (marker && onMarkerPress) onMarkerPress(marker.id);
      else moveCursor(event);
    });

  function stepCursor({ nativeEvent }: AccessibilityActionEvent): void {
    const [minX = 0, maxX = 0] = xScale.domain();
    const step = ((maxX - minX) / ACCESSIBLE_STEP_COUNT) * (nativeEvent.actionName === 'increment' ? 1 : -1);
    onCursorChange?.(cursorX === null ? minX : clampValue(cursorX + step, minX, maxX));
  }

  function renderDot(key: string | number, x: number, y: number, radius: number, fill: string): ReactElement {
    return (
      <Circle
        key={key}
        cx={xScale(x)}
        cy={yScale(y)}
        r={radius}
        fill={fill}
        stroke={colors.surface}
        strokeWidth={radius / 3}
      />
    );
  }

  const markerRadius = markers.length > MAX_LARGE_MARKER_COUNT ? DOT_RADIUS.smallMarker : DOT_RADIUS.marker;
  const selectedMarker = markers.find(({ id }) => id === props.selectedMarkerId);

  return (
    <GestureDetector gesture={Gesture.Race(scrubGesture, tapGesture)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole={onCursorChange ? 'adjustable' : 'image'}
        aria-label={props.summary}
        aria-valuetext={props.cursorText}
        accessibilityActions={onCursorChange && STEP_ACTIONS}
        onAccessibilityAction={stepCursor}
        onLayout={handleLayout}
        testID={props.testID}
        style={{ height }}
      >
        <ChartPlot series={series} xAxis={xAxis} {...scales} width={width} height={height} />
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            {cursorX !== null && (
              <Line
                x1={xScale(cursorX)}
                x2={xScale(cursorX)}
                y1={0}
                y2={height - PLOT_MARGIN.bottom}
                stroke={colors.text}
                strokeWidth={1.5}
              />
            )}
            {markers.map(({ id, x, y }) => renderDot(id, x, y, markerRadius, colors.waypoint))}
            {selectedMarker &&
              renderDot(
                'selected',
                selectedMarker.x,
                selectedMarker.y,
                DOT_RADIUS.selectedMarker,
                colors.waypoint,
              )}
            {cursorX !== null &&
              !selectedMarker &&
              series.map((oneSeries, index) => {
                const y = interpolateSeries(oneSeries, cursorX);
                return (
                  y !== null &&
                  renderDot(index, cursorX, y, DOT_RADIUS.cursor, colors[oneSeries.color ?? 'text'])
                );
              })}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
