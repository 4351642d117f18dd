import type { TrackPoint } from '../../lib/model/trackPoint';
import { createChunkEncoder, type ChunkEncoder } from '../../lib/track/chunkCodec';
import type { TrackTotals } from '../../lib/track/trackStatistics';
import type { Database } from '../../storage/database';
import { MAX_POINTS_PER_CHUNK, writeTrackChunk } from '../../storage/trackRepository';

interface BufferedChunk {
  index: number;
  points: TrackPoint[];
  encoder: ChunkEncoder;
  totals: TrackTotals;
  isDirty: boolean;
}

/** Buffers a trip's newest points. Each flush rewrites the open chunk, so there is one key per 120 points. */
export interface ChunkWriter {
  appendPoint(point: TrackPoint, totals: TrackTotals): void;
  /** Replaces the totals that are stored with the last point. */
  updateTotals(totals: TrackTotals): void;
  /** Calls must not overlap. After a rejection, the points stay for the next call. */
  flush(): Promise<void>;
  /** The newest points, among them all that are not in storage yet. */
  listBufferedPoints(): TrackPoint[];
}

export function createChunkWriter(database: Database, tripId: string, firstChunkIndex: number): ChunkWriter {
  let chunks: BufferedChunk[] = [];

  function getOpenChunk(totals: TrackTotals): BufferedChunk {
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.points.length < MAX_POINTS_PER_CHUNK) return lastChunk;
    const index = lastChunk ? lastChunk.index + 1 : firstChunkIndex;
    const chunk = { index, points: [], encoder: createChunkEncoder(), totals, isDirty: false };
    chunks.push(chunk);
    return chunk;
  }

  return {
    appendPoint(point, totals) {
      const chunk = getOpenChunk(totals);
      chunk.points.push(point);
      chunk.encoder.appendPoints([point]);
      Object.assign(chunk, { totals, isDirty: true });
    },
    updateTotals(totals) {
      const openChunk = chunks.at(-1);
      if (openChunk) Object.assign(openChunk, { totals, isDirty: true });
    },
    async flush() {
      for (const chunk of chunks.filter(({ isDirty }) => isDirty)) {
        // Cleared first, so that a point that arrives during the write marks the chunk again.
        chunk.isDirty = false;
        try {
          await writeTrackChunk(database, tripId, { ...chunk, columns: chunk.encoder.getColumns() });
        } catch (error) {
          chunk.isDirty = true;
          throw error;
        }
      }
      chunks = chunks.filter((chunk) => chunk.isDirty || chunk === chunks.at(-1));
    },
    listBufferedPoints: () => chunks.flatMap(({ points }) => points),
  };
}
