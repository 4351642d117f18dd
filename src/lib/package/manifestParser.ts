import * as z from 'zod';

import type { TrackPoint } from '../model/trackPoint';
import { manifestHeaderSchema, type Manifest } from './manifest';
import { convertToBytes, createManifestSplitter, type ByteString } from './manifestSplitter';
import { createPointParser } from './packagedPoints';
import { PackageError } from './packageError';
import { checkEntryCount, checkPointCount } from './packageLimits';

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

/** Returns a function that takes a manifest's chunks and throws at the point limit, without parsing a point. */
export function createPointCounter(): ManifestParser['pushChunk'] {
  const splitter = createManifestSplitter();
  let pointCount = 0;
  return (bytes) =>
    convertParseErrors(() => {
      pointCount += splitter.splitChunk(bytes).pointsText.split('}').length - 1;
      checkPointCount(pointCount);
    });
}

/** Parses the points as their chunks arrive, because one JSON.parse of 100 MB would block the screen. */
export function createManifestParser(): ManifestParser {
  const splitter = createManifestSplitter();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parsePoints = createPointParser();
  const points: TrackPoint[] = [];
  let decodedHeader = '';

  function appendPoints(text: ByteString): void {
    const isContinuation = points.length > 0;
    if (isContinuation && !/^,\s*\{/.test(text)) {
      throw new Error(`point ${points.length} must follow a comma`);
    }
    for (const point of parsePoints(isContinuation ? text.slice(1) : text)) {
      checkPointOrder(points[points.length - 1], point);
      points.push(point);
    }
    checkPointCount(points.length);
  }

  return {
    pushChunk: (bytes) =>
      convertParseErrors(() => {
        const { headerText, pointsText } = splitter.splitChunk(bytes);
        decodedHeader += decoder.decode(convertToBytes(headerText), { stream: true });
        if (pointsText !== '') appendPoints(pointsText);
      }),
    getManifest: () =>
      convertParseErrors(() => {
        const json: unknown = JSON.parse(
          decodedHeader + decoder.decode(convertToBytes(splitter.getPendingText())),
        );
        const { waypoints, notes } = recordListsSchema.parse(json);
        checkEntryCount(Math.max(waypoints.length, notes.length));
        const header = manifestHeaderSchema.parse(json);
        return header.type === 'trip' ? { ...header, points } : header;
      }),
  };
}
