import { ascending, range } from 'd3-array';
import * as z from 'zod';

import { nonNegativeSchema } from '../lib/model/fields';
import { offsetSegmentIndexes, type TrackPoint } from '../lib/model/trackPoint';
import { decodePoints, encodePoints, type EncodedPoints } from '../lib/track/chunkCodec';
import { EMPTY_TOTALS, type TrackTotals } from '../lib/track/trackStatistics';
import { createCollection, type Collection } from './collection';
import type { Database } from './database';
import { getTripKeyPrefix } from './tripRecords';

export const MAX_POINTS_PER_CHUNK = 120;
/** About an hour at 1 Hz, which keeps each bridge call and each stretch of decoding short. */
const CHUNKS_PER_BATCH = 32;

const chunkRecordSchema = z.object({
  columns: z.object({
    timestampMs: z.string(),
    segmentIndex: z.string(),
    lat: z.string(),
    lon: z.string(),
    speedMps: z.string(),
    courseDeg: z.string(),
    accuracyM: z.string(),
    accelG: z.string(),
    rollDeg: z.string(),
    pitchDeg: z.string(),
  }),
  totals: z
    .object({
      distanceM: nonNegativeSchema,
      durationS: nonNegativeSchema,
      movingTimeS: nonNegativeSchema,
      maxSpeedMps: nonNegativeSchema,
      maxAccelG: nonNegativeSchema,
      pointCount: z.int().nonnegative(),
    })
    .optional(),
});

type ChunkRecord = z.infer<typeof chunkRecordSchema>;

interface TrackChunk {
  index: number;
  columns: EncodedPoints;
  /** The trip's figures at the last point. They share its record, as a write of two keys is not atomic. */
  totals: TrackTotals;
}

export interface TrackContent {
  points: TrackPoint[];
  /** Chunks that are damaged or from a later format. They stay in storage untouched. */
  unreadableChunkCount: number;
}

function getChunkCollection(database: Database, tripId: string): Collection<ChunkRecord> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}track`, chunkRecordSchema);
}

function listChunkIndexes(chunks: Collection<ChunkRecord>): number[] {
  return chunks.listIds().map(Number).filter(Number.isInteger).sort(ascending);
}

/** Returns the points of each chunk in the order of `ids`, or null for one that is unreadable. */
async function readChunks(chunks: Collection<ChunkRecord>, ids: string[]): Promise<(TrackPoint[] | null)[]> {
  const { values, unreadableIds } = await chunks.readMany(ids);
  return ids.map((id) => {
    if (unreadableIds.includes(id)) return null;
    const record = values.shift();
    return record ? decodePoints(record.columns) : [];
  });
}

/**
 * Passes the track to `consumeBatch` in order, a few thousand points at a time, so that memory stays bounded.
 * Each unreadable chunk adds 1 to the segmentIndex of all later points, so that no line crosses the gap.
 */
export async function readTrackInBatches(
  database: Database,
  tripId: string,
  consumeBatch: (batch: TrackContent) => void | Promise<void>,
): Promise<void> {
  const chunks = getChunkCollection(database, tripId);
  const ids = listChunkIndexes(chunks).map(String);
  let segmentOffset = 0;
  for (const startIndex of range(0, ids.length, CHUNKS_PER_BATCH)) {
    const batch: TrackContent = { points: [], unreadableChunkCount: 0 };
    for (const points of await readChunks(chunks, ids.slice(startIndex, startIndex + CHUNKS_PER_BATCH))) {
      if (points) {
        batch.points.push(...offsetSegmentIndexes(points, segmentOffset));
      } else {
        batch.unreadableChunkCount++;
        segmentOffset++;
      }
    }
    await consumeBatch(batch);
  }
}

export async function readTrackPoints(database: Database, tripId: string): Promise<TrackContent> {
  const content: TrackContent = { points: [], unreadableChunkCount: 0 };
  await readTrackInBatches(database, tripId, (batch) => {
    content.points.push(...batch.points);
    content.unreadableChunkCount += batch.unreadableChunkCount;
  });
  return content;
}

function getNextChunkIndex(chunks: Collection<ChunkRecord>): number {
  return (listChunkIndexes(chunks).at(-1) ?? -1) + 1;
}

/** Appends `points` to the trip's track. Not atomic: create a new trip inside a pending operation. */
export async function writeTrackPoints(
  database: Database,
  tripId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  const chunks = getChunkCollection(database, tripId);
  const firstIndex = getNextChunkIndex(chunks);
  const chunkCount = Math.ceil(points.length / MAX_POINTS_PER_CHUNK);
  for (const batchStart of range(0, chunkCount, CHUNKS_PER_BATCH)) {
    await chunks.writeMany(
      range(batchStart, Math.min(batchStart + CHUNKS_PER_BATCH, chunkCount)).map((offset) => {
        const chunkPoints = points.slice(offset * MAX_POINTS_PER_CHUNK, (offset + 1) * MAX_POINTS_PER_CHUNK);
        return [String(firstIndex + offset), { columns: encodePoints(chunkPoints) }];
      }),
    );
  }
}

/** Writes or replaces one chunk of a trip that is being recorded. */
export async function writeTrackChunk(database: Database, tripId: string, chunk: TrackChunk): Promise<void> {
  const record = { columns: chunk.columns, totals: chunk.totals };
  await getChunkCollection(database, tripId).write(String(chunk.index), record);
}

/** Returns the first chunk of `indexes` that is readable. */
async function findReadableChunk(
  chunks: Collection<ChunkRecord>,
  indexes: number[],
): Promise<{ points: TrackPoint[]; totals?: TrackTotals } | null> {
  for (const index of indexes) {
    const result = await chunks.read(String(index));
    if (result.status !== 'found') continue;
    const points = decodePoints(result.value.columns);
    if (points) return { points, totals: result.value.totals };
  }
  return null;
}

/** What an interrupted recording needs to continue. */
export interface TrackCheckpoint {
  /** Above every stored chunk, readable or not. */
  nextChunkIndex: number;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  totals: TrackTotals;
}

export const EMPTY_CHECKPOINT: TrackCheckpoint = {
  nextChunkIndex: 0,
  firstPoint: null,
  lastPoint: null,
  totals: EMPTY_TOTALS,
};

/** Reads only the first and the last readable chunk. */
export async function readTrackCheckpoint(database: Database, tripId: string): Promise<TrackCheckpoint> {
  const chunks = getChunkCollection(database, tripId);
  const firstChunk = await findReadableChunk(chunks, listChunkIndexes(chunks));
  const lastChunk = await findReadableChunk(chunks, listChunkIndexes(chunks).reverse());
  return {
    nextChunkIndex: getNextChunkIndex(chunks),
    firstPoint: firstChunk?.points[0] ?? null,
    lastPoint: lastChunk?.points.at(-1) ?? null,
    totals: lastChunk?.totals ?? EMPTY_TOTALS,
  };
}
