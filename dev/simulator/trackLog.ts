import { csvParse } from 'd3-dsv';

import type { RawFix } from '../../src/lib/model/sensorReadings';

const DEFAULT_ACCURACY_M = 5;

/** Parses CSV with the columns timestampMs, lat, lon, speedMps, courseDeg and accuracyM. The last three may be empty. */
export function parseTrackLog(csvText: string): RawFix[] {
  return csvParse(csvText.trim(), (row, rowIndex) => {
    function readOptionalNumber(column: string): number | null {
      const cell = row[column]?.trim();
      if (!cell) return null;
      if (!Number.isFinite(Number(cell)))
        throw new Error(`row ${rowIndex + 2}: ${column} must be a number, got "${cell}"`);
      return Number(cell);
    }

    function readNumber(column: string): number {
      const value = readOptionalNumber(column);
      if (value === null) throw new Error(`row ${rowIndex + 2}: ${column} is missing`);
      return value;
    }

    return {
      timestampMs: readNumber('timestampMs'),
      lat: readNumber('lat'),
      lon: readNumber('lon'),
      speedMps: readOptionalNumber('speedMps'),
      courseDeg: readOptionalNumber('courseDeg'),
      accuracyM: readOptionalNumber('accuracyM') ?? DEFAULT_ACCURACY_M,
    };
  });
}
