import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Attitude } from '../../../lib/motion/attitude';
import { useTheme } from '../../../theme/theme';
import { BOAT_COLORS, getSeaColors } from './materials';

const { gelcoat, paint, trim, cushion, accent, glass } = BOAT_COLORS;

const STERN_VIEW = (
  <>
    <Path d="M-31 -23-26 -41Q0 -46 26 -41L31 -23Z" fill={glass} fillOpacity={0.55} />
    <Rect x={-24} y={-33} width={17} height={14} rx={4} fill={cushion} />
    <Rect x={7} y={-33} width={17} height={14} rx={4} fill={cushion} />
    <Path d="M-38 -22Q0 -28 38 -22L34 0 0 11-34 0Z" fill={gelcoat} />
    <Path d="M-36.7 -15H36.7L34.5 -3H-34.5Z" fill={paint} stroke="none" />
    <Path d="M-36.7 -15.5H36.7" stroke={accent} strokeWidth={2} />
    <Rect x={-3} y={-14} width={6} height={30} rx={3} fill={trim} />
    <Rect x={-9} y={-31} width={18} height={21} rx={7} fill={trim} />
  </>
);

const SIDE_VIEW = (
  <>
    <Rect x={-17} y={-31} width={6} height={14} rx={3} fill={cushion} />
    <Rect x={-52} y={-27} width={6} height={10} rx={3} fill={cushion} />
    <Path d="M-8 -21 5 -36H20L34 -25Z" fill={glass} fillOpacity={0.55} />
    <Path d="M-62 -19Q20 -23 36 -26Q60 -28 80 -25Q66 4 36 8H-62Z" fill={gelcoat} />
    <Path d="M-62 -13Q20 -14 76.5 -19Q73 -12 68 -7Q20 -1 -62 -2Z" fill={paint} stroke="none" />
    <Path d="M-62 -13.5Q20 -14.5 76.5 -19.5" fill="none" stroke={accent} strokeWidth={2} />
    <Path d="M-76 -16H-67L-68 14H-75Z" fill={trim} />
    <Rect x={-82} y={-31} width={21} height={17} rx={6} fill={trim} />
  </>
);

/** Reaches beyond the view box, to fill a box of any shape. */
const BACKDROP = { x: -1000, width: 2000, height: 1000 };

/** The boat from astern and from starboard, for when the 3D view cannot run. */
export function BoatDrawing({ rollDeg, pitchDeg }: Attitude): ReactElement {
  const { colors, isDark } = useTheme();
  const { sky, nearWater, farWater } = getSeaColors(isDark);
  return (
    <Svg testID="gauges.boatDrawing" width="100%" height="100%" viewBox="0 -76 310 120">
      <Rect {...BACKDROP} y={-BACKDROP.height} fill={sky} />
      <Rect {...BACKDROP} y={0} fill={farWater} />
      <G stroke={isDark ? colors.outline : trim} strokeWidth={1.2} strokeLinejoin="round">
        <G transform={`translate(60 0) rotate(${rollDeg})`}>{STERN_VIEW}</G>
        <G transform={`translate(212 0) rotate(${-pitchDeg})`}>{SIDE_VIEW}</G>
      </G>
      <Rect {...BACKDROP} y={0} fill={nearWater} fillOpacity={0.65} />
    </Svg>
  );
}
