import { computeCourseDeg, computeDestination, computeDistanceM } from '../../../src/lib/geo/coordinates';

const METERS_PER_DEGREE = 111_195;

test('distance across 180° takes the short way', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(METERS_PER_DEGREE, 0);
});

test('a westward course is 270°', () => {
  expect(computeCourseDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBeCloseTo(270);
});

test('a destination across 180° has a longitude within ±180°', () => {
  expect(computeDestination({ lat: 0, lon: 179.5 }, METERS_PER_DEGREE, 90).lon).toBeCloseTo(-179.5);
});
