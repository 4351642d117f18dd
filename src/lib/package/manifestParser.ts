import * as z from 'zod';

import type { TrackPoint } from '../model/trackPoint';
import { manifestHeaderSchema, type Manifest } from './manifest';
import { createPointParser } from './packagedPoints';
import { PackageError } from './packageError';
import { checkEntryCount, checkPointCount } from './packageLimits';

/** Cannot match inside a JSON string, where the closing quote would be escaped. */
const POINTS_START_PATTERN = /"points"\s*:\s*\[/;
/** Bounds the text that waits for the next chunk: a split `"points": [`, or one unfinished point. */
const MAX_PENDING_LENGTH = 4096;

const recordListSchema = z.array(z.unknown()).default([]);
const recordListsSchema = z.object({ waypoints: recordListSchema, notes: recordListSchema });

/** Both methods throw a PackageError for a manifest that is invalid or over a limit. */
export interface ManifestParser {
  /** `bytes` may end anywhere, even inside a character. */
  pushChunk(bytes: Uint8Array): void;
  getManifest(): Manifest;
}

function convertParseErrors<Result>(parseText: () => Result): Result {
  try {
    return parseText();
  } catch (error) {
    if (error instanceof PackageError) throw error;
    throw new PackageError('unrecognised', 'manifest is not valid', { cause: error });
  }
}

/** Time rises within a segment. It may step back between segments, when the phone's clock was changed. */
function checkPointOrder(previous: TrackPoint | undefined, point: TrackPoint): void {
  if (previous?.segmentIndex === point.segmentIndex && point.timestampMs < previous.timestampMs) {
    throw new Error(`point at timestampMs ${point.timestampMs} is out of order`);
  }
}

/**
 * Parses a manifest as its chunks arrive, because one JSON.parse of 100 MB would block the screen.
 * A point is a flat object, so inside `points` every `}` ends a point and the first `]` ends the array.
 * The text around that array is the header, which is parsed last.
 */
export function createManifestParser(): ManifestParser {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parsePoints = createPointParser();
  const headerParts: string[] = [];
  const points: TrackPoint[] = [];
  let section: 'beforePoints' | 'points' | 'afterPoints' = 'beforePoints';
  let pendingText = '';

  function takeText(length: number): string {
    const text = pendingText.slice(0, length);
    pendingText = pendingText.slice(length);
    return text;
  }

  function consumeHeader(): void {
    const match = POINTS_START_PATTERN.exec(pendingText);
    const length = match
      ? match.index + match[0].length
      : Math.max(pendingText.length - MAX_PENDING_LENGTH, 0);
    headerParts.push(takeText(length));
    if (match) section = 'points';
  }

  function consumePoints(): void {
    const endIndex = pendingText.indexOf(']');
    const text = takeText(endIndex >= 0 ? endIndex : pendingText.lastIndexOf('}') + 1).trim();
    if (endIndex >= 0) section = 'afterPoints';
    else if (pendingText.length > MAX_PENDING_LENGTH) throw new Error(`point ${points.length} does not end`);
    if (text === '') return;

    const isContinuation = points.length > 0;
    if (isContinuation && !/^,\s*\{/.test(text))
      throw new Error(`point ${points.length} must follow a comma`);
    for (const point of parsePoints(isContinuation ? text.slice(1) : text)) {
      checkPointOrder(points[points.length - 1], point);
      points.push(point);
    }
    checkPointCount(points.length);
  }

  return {
    pushChunk: (bytes) =>
      convertParseErrors(() => {
        pendingText += decoder.decode(bytes, { stream: true });
        if (section === 'beforePoints') consumeHeader();
        if (section === 'points') consumePoints();
      }),
    getManifest: () =>
      convertParseErrors(() => {
        const json: unknown = JSON.parse(headerParts.join('') + pendingText + decoder.decode());
        const { waypoints, notes } = recordListsSchema.parse(json);
        checkEntryCount(Math.max(waypoints.length, notes.length));
        const header = manifestHeaderSchema.parse(json);
        return header.type === 'trip' ? { ...header, points } : header;
      }),
  };
}
