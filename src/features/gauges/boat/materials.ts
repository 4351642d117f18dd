export const BOAT_COLORS = {
  gelcoat: '#F7FAFD',
  paint: '#0B5CAD',
  trim: '#26394F',
  teak: '#C8904F',
  cushion: '#F6E7CE',
  accent: '#F58A00',
  glass: '#3D8FCB',
};

export type BoatMaterial = keyof typeof BOAT_COLORS;

const DAY_COLORS = {
  sky: '#EAF4FC',
  farWater: '#A5D0EE',
  nearWater: '#4E9FD8',
  shadow: '#0B4478',
  foam: '#FFFFFF',
};
const NIGHT_COLORS = {
  sky: '#0E2740',
  farWater: '#24608F',
  nearWater: '#123A5E',
  shadow: '#04101C',
  foam: '#A9D3F2',
};

export function getSeaColors(isDark: boolean): typeof DAY_COLORS {
  return isDark ? NIGHT_COLORS : DAY_COLORS;
}

/** THREE.DoubleSide. A runtime import from three would bundle a second copy of it. */
export const DOUBLE_SIDE = 2;
