import { range } from 'd3-array';

import { findLaunchTime } from '../../../src/lib/holeshot/fusedEstimate';
import { interpolateValue } from '../../../src/lib/holeshot/series';
import {
  applySpeedFit,
  dropRepeatedSpeeds,
  fitSpeed,
  fitSpeedAtLag,
  smoothResiduals,
} from '../../../src/lib/holeshot/speedFit';
import { buildSpeedFixes } from '../../support/launches';

const timesS = range(-3, 16, 0.02);
const buildSeries = (getValue: (tS: number) => number) => ({ timesS, values: timesS.map(getValue) });
/** 3 m/s² from 5 s to 10 s. */
const getSpeed = (tS: number) => 0.5 + 3 * Math.min(5, Math.max(0, tS - 5));
const buildLaggingFixes = (lagS: number) => buildSpeedFixes(range(15).map((tS) => getSpeed(tS - lagS)));
const biasedSpeed = buildSeries((tS) => getSpeed(tS) - 0.5 - 0.2 * (tS - 5));

test('a repeated speed is dropped', () => {
  expect(dropRepeatedSpeeds(buildSpeedFixes([1, 3, 3, 7])).map(({ tS }) => tS)).toEqual([0, 1, 3]);
});

test('a speed is kept again from its fifth repeat, since it is then steady', () => {
  expect(dropRepeatedSpeeds(buildSpeedFixes([8, 8, 8, 8, 8, 8, 8])).map(({ tS }) => tS)).toEqual([0, 5, 6]);
});

test('repeated zeros are kept, since they show a boat at rest', () => {
  expect(dropRepeatedSpeeds(buildSpeedFixes([0, 0, 0]))).toHaveLength(3);
});

test('the fit recovers the speed offset and the acceleration bias', () => {
  expect(fitSpeedAtLag(biasedSpeed, buildLaggingFixes(0), 5, 0)).toMatchObject({
    speedOffsetMps: expect.closeTo(0.5, 2),
    accelerationBias: expect.closeTo(0.2, 2),
    residualRmsMps: expect.closeTo(0, 2),
  });
});

test.each([0, 0.6, 1.7])('the fit recovers a lag of %d s', (lagS) => {
  expect(fitSpeed(biasedSpeed, buildLaggingFixes(lagS), 5).lagS).toBeCloseTo(lagS, 1);
});

test('the fitted curve has neither the bias nor the lag', () => {
  const speed = applySpeedFit(biasedSpeed, fitSpeed(biasedSpeed, buildLaggingFixes(1), 5));
  expect(interpolateValue(speed, 8)).toBeCloseTo(9.5, 1);
});

test('a residual is shared with its neighbours and shrunk', () => {
  const residuals = [0, 0, 0.3, 0, 0].map((errorMps, tS) => ({ tS, errorMps }));
  const { values } = smoothResiduals({ residuals, residualRmsMps: 0.1 });
  expect(values).toEqual([0, 0.05, 0.1, 0.05, 0].map((value) => expect.closeTo(value, 9)));
});

test('the launch is where the acceleration passes 0.1 g', () => {
  // The acceleration grows by 0.981 m/s² each second from 5 s.
  const speed = buildSeries((tS) => (0.981 * Math.max(0, tS - 5) ** 2) / 2);
  expect(findLaunchTime(speed, 0)).toBeCloseTo(6, 1);
});

test('a short surge before the launch is passed over', () => {
  const speed = buildSeries((tS) => getSpeed(tS) + 2 * Math.min(0.3, Math.max(0, tS - 1)));
  expect(findLaunchTime(speed, 0)).toBeCloseTo(5, 1);
});
