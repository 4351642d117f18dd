import { formatHeading, formatSignedAcceleration, gradeAccuracy } from '../../../src/lib/gauges/readings';

test.each([
  [0, '0° N'],
  [11.2, '11° N'],
  [11.25, '11° NNE'],
  [90, '90° E'],
  [202.5, '203° SSW'],
  [337, '337° NNW'],
  [348.75, '349° N'],
  [359.6, '0° N'],
  [360, '0° N'],
])('a course of %d° reads %s', (courseDeg, expected) => {
  expect(formatHeading(courseDeg)).toBe(expected);
});

test.each([
  [0.184, '+0.18'],
  [-0.04, '−0.04'],
  [0, '0.00'],
  [-0.004, '0.00'],
])('an acceleration of %d g reads %s', (accelG, expected) => {
  expect(formatSignedAcceleration(accelG)).toBe(expected);
});

test.each([
  [10, 'good'],
  [10.1, 'fair'],
  [30, 'fair'],
  [30.1, 'poor'],
])('an accuracy of %d m is %s', (accuracyM, expected) => {
  expect(gradeAccuracy(accuracyM)).toBe(expected);
});
