import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import {
  buildAreaPath,
  buildLinePath,
  DASH_PATTERNS,
  PLOT_MARGIN,
  type ChartScales,
  type ChartSeries,
} from './chartGeometry';

const LINE_WIDTH = 2.25;
const FILL_OPACITY = 0.14;
const X_LABEL_WIDTH = 62;
const LABEL_HEIGHT = 20;
const LABEL_GAP = 6;

export interface XAxis {
  formatTick(x: number): string;
  /** Returns ticks that are at least `minStep` apart. The default is round numbers. */
  selectTicks?(minX: number, maxX: number, minStep: number): number[];
}

interface ChartPlotProps extends ChartScales {
  series: readonly ChartSeries[];
  xAxis: XAxis;
  width: number;
  height: number;
}

/** The axes and lines. Memoized, so that scrubbing does not rebuild the paths. */
export const ChartPlot = memo(function ChartPlot(props: ChartPlotProps): ReactElement {
  const { series, xAxis, xScale, yScale, yTicks, width, height } = props;
  const { colors } = useTheme();

  const [minX = 0, maxX = 0] = xScale.domain();
  const labelCount = (width - PLOT_MARGIN.left - PLOT_MARGIN.right) / X_LABEL_WIDTH;
  const xTicks =
    xAxis.selectTicks?.(minX, maxX, (maxX - minX) / labelCount) ?? xScale.ticks(Math.floor(labelCount));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {yTicks.map((tick) => (
          <Line
            key={tick}
            x1={PLOT_MARGIN.left}
            x2={width - PLOT_MARGIN.right}
            y1={yScale(tick)}
            y2={yScale(tick)}
            stroke={tick === 0 ? colors.outline : colors.border}
          />
        ))}
        {series.map(({ lines, color = 'primary', dash = 'solid', isFilled }, index) => (
          <Fragment key={index}>
            {isFilled && (
              <Path d={buildAreaPath(lines, props)} fill={colors[color]} fillOpacity={FILL_OPACITY} />
            )}
            <Path
              d={buildLinePath(lines, props)}
              fill="none"
              stroke={colors[color]}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={DASH_PATTERNS[dash]}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Fragment>
        ))}
      </Svg>
      {yTicks.map((tick) => (
        <View key={tick} style={[styles.yLabel, { top: yScale(tick) - LABEL_HEIGHT / 2 }]}>
          <TickLabel text={String(tick).replace('-', '−')} />
        </View>
      ))}
      {xTicks.map((tick) => (
        <View key={tick} style={[styles.xLabel, { left: xScale(tick) - X_LABEL_WIDTH / 2 }]}>
          <TickLabel text={xAxis.formatTick(tick)} />
        </View>
      ))}
    </View>
  );
});

/** The margins are fixed, so tick labels do not follow the font scale. The readout above the chart does. */
function TickLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="tab" color="mutedText" allowFontScaling={false} numberOfLines={1}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  yLabel: {
    position: 'absolute',
    left: -LABEL_GAP,
    width: PLOT_MARGIN.left,
    height: LABEL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  xLabel: { position: 'absolute', bottom: 0, width: X_LABEL_WIDTH, alignItems: 'center' },
});
