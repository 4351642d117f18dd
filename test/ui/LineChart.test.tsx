import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildLinePath,
  createChartScales,
  interpolateSeries,
  PLOT_MARGIN,
} from '../../src/ui/charts/chartGeometry';
import { LineChart } from '../../src/ui/charts/LineChart';

const PLOT_SIZE = 100;
const WIDTH = PLOT_SIZE + PLOT_MARGIN.left + PLOT_MARGIN.right;
const HEIGHT = PLOT_SIZE + PLOT_MARGIN.top + PLOT_MARGIN.bottom;
const SERIES = {
  lines: [
    [
      { x: 0, y: 0 },
      { x: 40, y: 10 },
    ],
    [
      { x: 60, y: 5 },
      { x: 100, y: 5 },
    ],
  ],
};

async function renderChart(overrides: Partial<ComponentProps<typeof LineChart>> = {}) {
  const callbacks = { onCursorChange: jest.fn(), onMarkerPress: jest.fn() };
  render(
    <LineChart
      testID="chart"
      series={[SERIES]}
      xAxis={{ formatTick: String }}
      summary="Speed"
      height={HEIGHT}
      markers={[{ id: 'peak', x: 40, y: 10 }]}
      {...callbacks}
      {...overrides}
    />,
  );
  fireEvent(screen.getByLabelText('Speed'), 'layout', {
    nativeEvent: { layout: { width: WIDTH, height: HEIGHT } },
  });
  // A gesture takes its new callbacks after the render.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  return callbacks;
}

function fireGesture(name: 'scrub' | 'tap', plotX: number, plotY: number) {
  const position = { x: PLOT_MARGIN.left + plotX, y: PLOT_MARGIN.top + plotY };
  fireGestureHandler(getByGestureTestId(`chart.${name}`), [{ state: State.ACTIVE, ...position }]);
}

function fireAction(actionName: string) {
  fireEvent(screen.getByLabelText('Speed'), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('no path connects two lines', () => {
  expect(buildLinePath(SERIES.lines, createChartScales([SERIES], WIDTH, HEIGHT))).toBe(
    'M34,110L74,10M94,60L134,60',
  );
});

test('the y axis includes zero and negative values', () => {
  const series = {
    lines: [
      [
        { x: 0, y: -0.2 },
        { x: 1, y: -0.1 },
      ],
    ],
  };
  expect(createChartScales([series], WIDTH, HEIGHT).yScale.domain()).toEqual([-0.2, 0]);
});

test.each([
  [0, 50, [0, 25, 50]],
  [0, 50.04, [0, 25, 50]],
  [0, 42.2, [0, 15, 30, 45]],
  [0, 39, [0, 20, 40]],
  [-0.02, 0.36, [0, 0.2, 0.4]],
  [-0.3, 0.3, [-0.3, -0.15, 0, 0.15, 0.3]],
])('values from %d to %d have the ticks %j', (minY, maxY, expectedTicks) => {
  const series = {
    lines: [
      [
        { x: 0, y: minY },
        { x: 1, y: maxY },
      ],
    ],
  };
  expect(createChartScales([series], WIDTH, HEIGHT).yTicks).toEqual(expectedTicks);
});

test('a series of zeros lies on the bottom axis', () => {
  const { yScale } = createChartScales([{ lines: [[{ x: 0, y: 0 }]] }], WIDTH, HEIGHT);
  expect(yScale(0)).toBe(HEIGHT - PLOT_MARGIN.bottom);
});

test.each([
  [0, 0],
  [10, 2.5],
  [50, null],
  [100, 5],
  [101, null],
])('the series at x = %d is %j', (x, expectedY) => {
  expect(interpolateSeries(SERIES, x)).toBe(expectedY);
});

test('a drag moves the cursor', async () => {
  const { onCursorChange } = await renderChart();
  fireGesture('scrub', 25, 50);
  expect(onCursorChange).toHaveBeenLastCalledWith(25);
});

test('a drag beyond the plot stops at its end', async () => {
  const { onCursorChange } = await renderChart();
  fireGesture('scrub', 500, 50);
  expect(onCursorChange).toHaveBeenLastCalledWith(100);
});

test('a tap near a marker presses it', async () => {
  const { onMarkerPress } = await renderChart();
  fireGesture('tap', 50, 10);
  expect(onMarkerPress).toHaveBeenCalledWith('peak');
});

test('a tap away from the markers moves the cursor', async () => {
  const { onCursorChange } = await renderChart();
  fireGesture('tap', 50, 80);
  expect(onCursorChange).toHaveBeenCalledWith(50);
});

test.each([
  ['increment', 55],
  ['decrement', 45],
])('the %s action steps the cursor from 50 to %d', async (actionName, expectedX) => {
  const { onCursorChange } = await renderChart({ cursorX: 50 });
  fireAction(actionName);
  expect(onCursorChange).toHaveBeenCalledWith(expectedX);
});
