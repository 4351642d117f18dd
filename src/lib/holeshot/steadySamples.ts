import { degreesToRadians } from '@turf/helpers';

import { addVectors, computeMagnitude, scaleVector, subtractVectors, ZERO_VECTOR } from '../motion/vector';
import type { InertialSample } from './runData';

/** Android delivers 5 samples a second at worst. */
const MAX_SAMPLE_INTERVAL_S = 0.35;
/** Faster than a hull turns, and slower than a hand that picks up a phone. */
const HANDLING_RATE_RAD_PER_S = degreesToRadians(90);
/** Averages out the shock of a wave. */
const RATE_TIME_CONSTANT_S = 0.15;

/** Splits `samples` wherever the sensor was silent, and leaves out those taken while the phone was handled. */
export function splitSteadySamples(samples: readonly InertialSample[]): InertialSample[][] {
  const segments: InertialSample[][] = [];
  let smoothedRate = ZERO_VECTOR;
  let segment: InertialSample[] | null = null;
  let previousS = samples[0]?.tS ?? 0;

  for (const sample of samples) {
    const intervalS = sample.tS - previousS;
    previousS = sample.tS;
    const gain = Math.min(1, intervalS / RATE_TIME_CONSTANT_S);
    smoothedRate = addVectors(
      smoothedRate,
      scaleVector(subtractVectors(sample.rotationRate, smoothedRate), gain),
    );
    if (computeMagnitude(smoothedRate) > HANDLING_RATE_RAD_PER_S) {
      segment = null;
    } else if (segment && intervalS <= MAX_SAMPLE_INTERVAL_S) {
      segment.push(sample);
    } else {
      segment = [sample];
      segments.push(segment);
    }
  }
  return segments;
}

/** Returns the steady segment that covers `startS` to `endS`, or null. */
export function findSteadySamples(
  samples: readonly InertialSample[],
  startS: number,
  endS: number,
): InertialSample[] | null {
  const coversInterval = (segment: InertialSample[]): boolean =>
    (segment[0]?.tS ?? Infinity) <= startS &&
    (segment.at(-1)?.tS ?? -Infinity) >= endS - MAX_SAMPLE_INTERVAL_S;
  return splitSteadySamples(samples).find(coversInterval) ?? null;
}
