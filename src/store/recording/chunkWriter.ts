import type { TrackPoint } from '../../lib/model/trackPoint';
import type { TrackTotals } from '../../lib/track/trackStatistics';
import type { Database } from '../../storage/database';
import { MAX_POINTS_PER_CHUNK, writeTrackChunk } from '../../storage/trackRepository';

interface BufferedChunk {
  index: number;
  points: TrackPoint[];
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

  return {
    appendPoint(point, totals) {
      const openChunk = chunks.at(-1);
      if (openChunk && openChunk.points.length < MAX_POINTS_PER_CHUNK) {
        openChunk.points.push(point);
        Object.assign(openChunk, { totals, isDirty: true });
      } else {
        chunks.push({
          index: openChunk ? openChunk.index + 1 : firstChunkIndex,
          points: [point],
          totals,
          isDirty: true,
        });
      }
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
          await writeTrackChunk(database, tripId, chunk);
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
