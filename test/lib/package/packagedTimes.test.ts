import fc from 'fast-check';

import { toIsoDateTime } from '../../../src/lib/model/fields';
import { createTimeFormatter } from '../../../src/lib/package/packagedTimes';

test('the time formatter equals toIsoDateTime for any sequence of timestamps', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e12, max: 4e12 }),
      fc.array(fc.integer({ min: -90_000, max: 90_000 })),
      (startMs, offsetsMs) => {
        const timestampsMs = offsetsMs.map((offsetMs) => startMs + offsetMs);
        expect(timestampsMs.map(createTimeFormatter())).toEqual(timestampsMs.map(toIsoDateTime));
      },
    ),
    { seed: 5 },
  );
});

test('the time formatter changes the minute at its first millisecond', () => {
  expect([59_999, 60_000, 59_999].map(createTimeFormatter())).toEqual([
    '1970-01-01T00:00:59.999Z',
    '1970-01-01T00:01:00.000Z',
    '1970-01-01T00:00:59.999Z',
  ]);
});
