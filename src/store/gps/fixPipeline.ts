import { ascending, descending } from 'd3-array';

import type { RawFix } from '../../lib/model/sensorReadings';
import { alignTimestamp, CLOCK_TOLERANCE_MS, INITIAL_FIX_CLOCK } from '../../lib/track/fixClock';
import { filterFix, hasPosition, INITIAL_FIX_FILTER, type FilteredFix } from '../../lib/track/fixFilter';

/** What became of one fix. */
export interface FixEvent {
  /** As the receiver gave it, but dated by the device's clock. Timestamps increase unless that clock is set back. */
  rawFix: RawFix;
  /** Empty when the fix was dropped. A first fix is held back, and comes with the one that confirms it. */
  filteredFixes: FilteredFix[];
  /** True while `rawFix` is a first fix that waits for confirmation. */
  isUnconfirmed: boolean;
}

export interface FixPipeline {
  /** Returns one event per fix that has a position and is newer than every fix before it. */
  processFixes(fixes: readonly RawFix[], arrivalTimeMs: number, isLive: boolean): FixEvent[];
}

/** Merges the watcher's and the task's deliveries, which duplicate each other, into one filtered sequence. */
export function createFixPipeline(): FixPipeline {
  let fixClock = INITIAL_FIX_CLOCK;
  let filter = INITIAL_FIX_FILTER;
  let latestTimestampMs = -Infinity;

  function alignFix(fix: RawFix, arrivalTimeMs: number, isLive: boolean): RawFix {
    const aligned = alignTimestamp(fixClock, { timestampMs: fix.timestampMs, arrivalTimeMs, isLive });
    fixClock = aligned.clock;
    return { ...fix, timestampMs: aligned.timestampMs };
  }

  return {
    processFixes(fixes, arrivalTimeMs, isLive) {
      const wasClockSetBack = latestTimestampMs - arrivalTimeMs > 2 * CLOCK_TOLERANCE_MS;
      if (wasClockSetBack) {
        filter = INITIAL_FIX_FILTER;
        latestTimestampMs = -Infinity;
      }
      const alignedFixes = fixes
        .filter(hasPosition)
        .sort((a, b) => descending(a.timestampMs, b.timestampMs))
        .map((fix) => alignFix(fix, arrivalTimeMs, isLive))
        .sort((a, b) => ascending(a.timestampMs, b.timestampMs));

      const events: FixEvent[] = [];
      for (const rawFix of alignedFixes) {
        if (!(rawFix.timestampMs > latestTimestampMs)) continue;
        latestTimestampMs = rawFix.timestampMs;
        const result = filterFix(filter, rawFix);
        filter = result.filter;
        const isUnconfirmed = filter.unconfirmedFix?.timestampMs === rawFix.timestampMs;
        events.push({ rawFix, filteredFixes: result.fixes, isUnconfirmed });
      }
      return events;
    },
  };
}
