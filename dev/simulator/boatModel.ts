import {
  computeCourseDeg,
  computeDestination,
  computeDistanceM,
  normalizeDegrees,
  normalizeSignedDegrees,
  type Coordinates,
} from '../../src/lib/geo/coordinates';
import { clampValue } from '../../src/lib/math/clamp';
import { convertSpeedToMps } from '../../src/lib/units/speed';
import { HARBOUR_ROUTE, type BoatRoute } from './harbourRoute';
import type { Scenario } from './scenario';

const MAX_TURN_RATE_DEG_PER_S = 9;
const MARK_RADIUS_M = 260;
/** On a route the boat closes its course error with this time constant, which rounds the corners. */
const STEERING_TIME_CONSTANT_S = 12;
const HOLESHOT_REFERENCE_SPEED_MPS = convertSpeedToMps(50, 'kmh');
const HOLESHOT_TOP_SPEED_MPS = convertSpeedToMps(70, 'kmh');
/** Off Sydney Heads, with open water on every course. */
const OPEN_WATER: Coordinates = { lat: -33.87, lon: 151.36 };

export interface BoatState extends Coordinates {
  speedMps: number;
  courseDeg: number;
  accelerationMps2: number;
  turnRateDegPerS: number;
  markIndex: number;
}

type BoatControls = Pick<Scenario, 'boat' | 'speedKmh' | 'courseDeg' | 'holeshotS'>;

interface Helm {
  speedMps: number;
  courseDeg: number;
  maxAccelerationMps2: number;
  maxTurnRateDegPerS?: number;
}

const getMark = (route: BoatRoute, index: number): BoatRoute[0] => route[index % route.length] ?? route[0];

export function createBoatState(controls: BoatControls, route: BoatRoute = HARBOUR_ROUTE): BoatState {
  const { lat, lon } = controls.boat === 'steady' ? OPEN_WATER : route[0];
  const state = {
    lat,
    lon,
    speedMps: 0,
    courseDeg: controls.courseDeg,
    accelerationMps2: 0,
    turnRateDegPerS: 0,
    markIndex: 1,
  };
  if (controls.boat === 'holeshot') return state;
  const { speedMps, courseDeg } = computeHelm(state, controls, route);
  return { ...state, speedMps, courseDeg };
}

function computeHelm(state: BoatState, controls: BoatControls, route: BoatRoute): Helm {
  switch (controls.boat) {
    case 'route': {
      const mark = getMark(route, state.markIndex);
      // Easing toward the leg's speed gives a throttle's curve instead of a ramp.
      const maxAccelerationMps2 = Math.min(2.5, 0.05 + Math.abs(mark.speedMps - state.speedMps) / 8);
      const courseDeg = computeCourseDeg(state, mark);
      const maxTurnRateDegPerS =
        Math.abs(normalizeSignedDegrees(courseDeg - state.courseDeg)) / STEERING_TIME_CONSTANT_S;
      return { speedMps: mark.speedMps, courseDeg, maxAccelerationMps2, maxTurnRateDegPerS };
    }
    case 'steady':
      return {
        speedMps: convertSpeedToMps(controls.speedKmh, 'kmh'),
        courseDeg: controls.courseDeg,
        maxAccelerationMps2: 3,
      };
    case 'holeshot':
      return {
        speedMps: Math.max(HOLESHOT_TOP_SPEED_MPS, convertSpeedToMps(controls.speedKmh, 'kmh')),
        courseDeg: state.courseDeg,
        maxAccelerationMps2: HOLESHOT_REFERENCE_SPEED_MPS / controls.holeshotS,
      };
    case 'anchored':
    case 'log':
      return { speedMps: 0, courseDeg: state.courseDeg, maxAccelerationMps2: 4 };
  }
}

export function stepBoat(
  state: BoatState,
  controls: BoatControls,
  stepS: number,
  route: BoatRoute = HARBOUR_ROUTE,
): BoatState {
  const helm = computeHelm(state, controls, route);
  const maxSpeedChangeMps = helm.maxAccelerationMps2 * stepS;
  const speedChangeMps = clampValue(helm.speedMps - state.speedMps, -maxSpeedChangeMps, maxSpeedChangeMps);
  const maxTurnDeg = (helm.maxTurnRateDegPerS ?? MAX_TURN_RATE_DEG_PER_S) * stepS;
  const turnDeg = clampValue(
    normalizeSignedDegrees(helm.courseDeg - state.courseDeg),
    -maxTurnDeg,
    maxTurnDeg,
  );
  const position = computeDestination(
    state,
    (state.speedMps + speedChangeMps / 2) * stepS,
    state.courseDeg + turnDeg / 2,
  );
  const isAtMark = computeDistanceM(position, getMark(route, state.markIndex)) < MARK_RADIUS_M;

  return {
    ...position,
    speedMps: state.speedMps + speedChangeMps,
    courseDeg: normalizeDegrees(state.courseDeg + turnDeg),
    accelerationMps2: speedChangeMps / stepS,
    turnRateDegPerS: turnDeg / stepS,
    markIndex: isAtMark ? state.markIndex + 1 : state.markIndex,
  };
}
