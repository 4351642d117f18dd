import { min, range, sum } from 'd3-array';
import { mat3, vec3 } from 'gl-matrix';

import type { SpeedFix } from './runData';
import { createSeries, interpolateValue, type Series } from './series';

const SPEED_SIGMA_MPS = 0.2;
const BIAS_SIGMA_MPS2 = 0.3;
const BIAS_DRIFT_SIGMA_MPS3 = 0.02;
const MIN_LAG_S = -0.2;
const MAX_LAG_S = 2.2;
const LAG_STEP_S = 0.04;
const RESIDUAL_WINDOW_S = 2;
const MAX_STALE_REPEAT_COUNT = 4;

interface SpeedError {
  tS: number;
  errorMps: number;
}

/** The model is speed = integratedSpeed + speedOffset + accelerationBias·t + biasDriftRate·t²/2. */
export interface SpeedFit {
  /** The time from which t counts. */
  originS: number;
  speedOffsetMps: number;
  accelerationBias: number;
  biasDriftRate: number;
  lagS: number;
  residuals: SpeedError[];
  residualRmsMps: number;
  /** The sum of squared residuals and prior terms, each in units of its sigma. */
  cost: number;
}

type Correction = Pick<SpeedFit, 'originS' | 'speedOffsetMps' | 'accelerationBias' | 'biasDriftRate'>;

/** Some receivers repeat the last speed when they have no new one. A speed that lasts longer is a steady one. */
export function dropRepeatedSpeeds(fixes: readonly SpeedFix[]): SpeedFix[] {
  let repeatCount = 0;
  return fixes.filter(({ speedMps }, index) => {
    repeatCount = speedMps === fixes[index - 1]?.speedMps ? repeatCount + 1 : 0;
    return speedMps === 0 || repeatCount === 0 || repeatCount > MAX_STALE_REPEAT_COUNT;
  });
}

function computeCorrectionMps(correction: Correction, tS: number): number {
  const { originS, speedOffsetMps, accelerationBias, biasDriftRate } = correction;
  const elapsedS = tS - originS;
  return speedOffsetMps + accelerationBias * elapsedS + (biasDriftRate * elapsedS ** 2) / 2;
}

/** Solves the normal equations of the weighted least squares problem, with zero-mean priors on both biases. */
function solveCorrection(errors: readonly SpeedError[], originS: number): Correction {
  const normalMatrix: mat3 = [0, 0, 0, 0, BIAS_SIGMA_MPS2 ** -2, 0, 0, 0, BIAS_DRIFT_SIGMA_MPS3 ** -2];
  const rightSide: vec3 = [0, 0, 0];
  const weight = SPEED_SIGMA_MPS ** -2;
  for (const { tS, errorMps } of errors) {
    const t = tS - originS;
    const q = t ** 2 / 2;
    mat3.multiplyScalarAndAdd(
      normalMatrix,
      normalMatrix,
      [1, t, q, t, t * t, t * q, q, t * q, q * q],
      weight,
    );
    vec3.scaleAndAdd(rightSide, rightSide, [1, t, q], weight * errorMps);
  }
  mat3.invert(normalMatrix, normalMatrix);
  const [speedOffsetMps = 0, accelerationBias = 0, biasDriftRate = 0] = vec3.transformMat3(
    rightSide,
    rightSide,
    normalMatrix,
  );
  return { originS, speedOffsetMps, accelerationBias, biasDriftRate };
}

export function fitSpeedAtLag(
  integratedSpeed: Series,
  fixes: readonly SpeedFix[],
  originS: number,
  lagS: number,
): SpeedFit {
  const errors = fixes.map(({ tS, speedMps }) => ({
    tS: tS - lagS,
    errorMps: speedMps - interpolateValue(integratedSpeed, tS - lagS),
  }));
  const correction = solveCorrection(errors, originS);
  const residuals = errors.map(({ tS, errorMps }) => ({
    tS,
    errorMps: errorMps - computeCorrectionMps(correction, tS),
  }));
  const squareSum = sum(residuals, ({ errorMps }) => errorMps ** 2);
  const cost =
    squareSum / SPEED_SIGMA_MPS ** 2 +
    (correction.accelerationBias / BIAS_SIGMA_MPS2) ** 2 +
    (correction.biasDriftRate / BIAS_DRIFT_SIGMA_MPS3) ** 2;
  return { ...correction, lagS, residuals, residualRmsMps: Math.sqrt(squareSum / errors.length), cost };
}

/** The variance of the fixes relative to the assumed one, and at least 1. */
function getNoiseFactor(residualRmsMps: number): number {
  return Math.max(1, (residualRmsMps / SPEED_SIGMA_MPS) ** 2);
}

/**
 * Fits at each candidate lag of the receiver, then at their likelihood-weighted mean. Under a nearly constant
 * acceleration many lags fit almost equally well, and the single best one is then mostly noise.
 */
export function fitSpeed(integratedSpeed: Series, fixes: readonly SpeedFix[], originS: number): SpeedFit {
  const lagsS = range(MIN_LAG_S, MAX_LAG_S + LAG_STEP_S / 2, LAG_STEP_S);
  const fits = lagsS.map((lagS) => fitSpeedAtLag(integratedSpeed, fixes, originS, lagS));
  const minCost = min(fits, ({ cost }) => cost) ?? 0;
  const noiseFactor = getNoiseFactor(min(fits, ({ residualRmsMps }) => residualRmsMps) ?? 0);
  const getLikelihood = ({ cost }: SpeedFit): number => Math.exp((minCost - cost) / (2 * noiseFactor));
  const meanLagS = sum(fits, (fit) => fit.lagS * getLikelihood(fit)) / sum(fits, getLikelihood);
  return fitSpeedAtLag(integratedSpeed, fixes, originS, meanLagS);
}

/**
 * Engine vibration integrates to a random walk that the polynomial cannot follow. It shows as residuals of
 * one sign in a row, so this takes their local mean, shrunk toward 0 by the noise of the fixes.
 */
export function smoothResiduals({
  residuals,
  residualRmsMps,
}: Pick<SpeedFit, 'residuals' | 'residualRmsMps'>): Series {
  return createSeries(residuals, ({ tS: centerS }) => {
    const getWeight = ({ tS }: SpeedError): number =>
      Math.max(0, 1 - Math.abs(tS - centerS) / RESIDUAL_WINDOW_S);
    const weightedSum = sum(residuals, (residual) => residual.errorMps * getWeight(residual));
    return weightedSum / (sum(residuals, getWeight) + getNoiseFactor(residualRmsMps));
  });
}

export function applySpeedFit({ timesS, values }: Series, fit: SpeedFit): Series {
  const localCorrection = smoothResiduals(fit);
  return {
    timesS,
    values: timesS.map(
      (tS, index) =>
        (values[index] ?? NaN) + computeCorrectionMps(fit, tS) + interpolateValue(localCorrection, tS),
    ),
  };
}
