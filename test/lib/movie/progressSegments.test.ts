import { computeProgressSegments } from '../../../src/lib/movie/progressSegments';

test('each item of a short movie has a segment', () => {
  expect(computeProgressSegments(7, 3)).toEqual({
    segmentCount: 7,
    activeIndex: 3,
    startFraction: 0,
    endFraction: 1,
  });
});

test('the items of a long movie share segments', () => {
  expect(computeProgressSegments(96, 5)).toEqual({
    segmentCount: 24,
    activeIndex: 1,
    startFraction: 0.25,
    endFraction: 0.5,
  });
});

test('the last item completes a shorter last segment', () => {
  expect(computeProgressSegments(500, 499)).toMatchObject({
    segmentCount: 24,
    activeIndex: 23,
    endFraction: 1,
  });
});

test('the end card lies beyond every segment', () => {
  expect(computeProgressSegments(25, 25)).toMatchObject({ segmentCount: 13, activeIndex: 13 });
});
