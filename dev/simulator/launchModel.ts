import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { computeDestination } from '../../src/lib/geo/coordinates';
import { integrateSeries, interpolateValue, type Series } from '../../src/lib/holeshot/series';
import { convertSpeedToMps, GRAVITY_MPS2 } from '../../src/lib/units/speed';
import { createBoatState } from './boatModel';
import { computeMotionSample } from './motionModel';
import type { LaunchLog } from './replayLaunch';
import { scenarioSchema, type Scenario } from './scenario';

const STEP_S = 0.002;
const DELIVERY_DELAY_MS = 150;
const HUMP_SPEED_MPS = 5.5;
const THROTTLE_RAMP_S = 0.5;
const RESTING_BOAT = createBoatState(scenarioSchema.parse({ boat: 'holeshot' }));

/** Returns the acceleration in m/s², `elapsedS` after the throttle opened. */
type ThrustCurve = (speedMps: number, elapsedS: number) => number;

export interface LaunchOptions extends Partial<Pick<Scenario, 'mount' | 'waves'>> {
  thrustCurve: ThrustCurve;
  startTimeMs?: number;
  /** The time before the throttle opens. */
  idleS?: number;
  /** The length of the whole log. */
  durationS?: number;
  /** The time of the first fix. The others follow at 1 Hz. */
  fixPhaseS?: number;
  lagS?: number;
  speedNoiseMps?: number;
  motionRateHz?: number;
  seed?: number;
}

/** Constant acceleration, from rest to 50 km/h in `timeS` and on to `topSpeedKmh`. */
export function createConstantThrust(timeS: number, topSpeedKmh = 70): ThrustCurve {
  const topSpeedMps = convertSpeedToMps(topSpeedKmh, 'kmh');
  return (speedMps) => Math.min(convertSpeedToMps(50, 'kmh') / timeS, (topSpeedMps - speedMps) / STEP_S);
}

/** A planing hull, which loses `humpLossFraction` of its thrust while it climbs its bow wave. */
export function createPlaningThrust(
  thrustG: number,
  humpLossFraction: number,
  topSpeedMps: number,
): ThrustCurve {
  return (speedMps, elapsedS) => {
    const throttle = Math.min(1, elapsedS / THROTTLE_RAMP_S);
    const humpLoss = humpLossFraction / (1 + ((speedMps - HUMP_SPEED_MPS) / 2) ** 2);
    return throttle * thrustG * GRAVITY_MPS2 * (1 - humpLoss) * (1 - (speedMps / topSpeedMps) ** 2);
  };
}

function simulateSpeed(thrustCurve: ThrustCurve, idleS: number, durationS: number): Series {
  const timesS = range(0, durationS + STEP_S, STEP_S);
  let speedMps = 0;
  const values = timesS.map(
    (tS) => (speedMps += tS > idleS ? thrustCurve(speedMps, tS - idleS) * STEP_S : 0),
  );
  return { timesS, values };
}

/** Returns what a phone records of a launch in a straight line. */
export function simulateLaunch(options: LaunchOptions): LaunchLog {
  const {
    thrustCurve,
    startTimeMs = Date.UTC(2027, 0, 9, 3, 5),
    idleS = 6,
    durationS = idleS + 14,
  } = options;
  const { fixPhaseS = 0.3, lagS = 0, speedNoiseMps = 0, motionRateHz = 50, seed = 1 } = options;
  const { mount = 'flat', waves = 0 } = options;
  const speed = simulateSpeed(thrustCurve, idleS, durationS);
  const distance = integrateSeries(speed);
  const sampleNoise = randomNormal.source(randomLcg(seed))(0, speedNoiseMps);
  const toTimestampMs = (tS: number): number => startTimeMs + Math.round(tS * 1000);

  const fixes = range(fixPhaseS, durationS).map((tS) => ({
    timestampMs: toTimestampMs(tS),
    receivedAtMs: toTimestampMs(tS) + DELIVERY_DELAY_MS,
    ...computeDestination(RESTING_BOAT, interpolateValue(distance, tS - lagS), RESTING_BOAT.courseDeg),
    speedMps: Math.abs(interpolateValue(speed, tS - lagS) + sampleNoise()),
    courseDeg: RESTING_BOAT.courseDeg,
    accuracyM: 4,
  }));
  const motionSamples = range(0, mount === 'noSensor' ? 0 : durationS, 1 / motionRateHz).map((tS) => {
    const speedMps = interpolateValue(speed, tS);
    const accelerationMps2 = (interpolateValue(speed, tS + STEP_S) - speedMps) / STEP_S;
    return computeMotionSample({ ...RESTING_BOAT, speedMps, accelerationMps2 }, toTimestampMs(tS), {
      mount,
      waves,
    });
  });
  const levelGravity = computeMotionSample(RESTING_BOAT, 0, { mount, waves: 0 }).gravity;
  return { targetSpeedMps: convertSpeedToMps(50, 'kmh'), levelGravity, fixes, motionSamples };
}
