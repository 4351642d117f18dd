import * as z from 'zod';

import { createSeries, resampleValues } from '../lib/holeshot/series';
import {
  holeshotSamplesSchema,
  holeshotSchema,
  type HoleshotSample,
  type HoleshotWithSamples,
} from '../lib/model/holeshot';
import { createCollection, type Collection, type CollectionContent } from './collection';
import type { Database } from './database';
import type { PendingOperations, RecordGroup } from './pendingOperations';

const SPARKLINE_POINT_COUNT = 16;

const holeshotRecordSchema = z.object({
  holeshot: holeshotSchema,
  /** Speeds at equal intervals, so that the list reads no samples. */
  sparklineMps: z.array(z.number()),
  /** False from the end of a run until the user saves it. */
  isSaved: z.boolean(),
});

export type HoleshotRecord = z.infer<typeof holeshotRecordSchema>;

export interface HoleshotRepository {
  /** Includes the ids of unreadable records. */
  hasId(holeshotId: string): boolean;
  readRecords(): Promise<CollectionContent<HoleshotRecord>>;
  /** Rejects when the samples are missing or unreadable. */
  readSamples(holeshotId: string): Promise<HoleshotSample[]>;
  /** Atomic across a kill. */
  createRecord(record: HoleshotRecord, samples: HoleshotSample[]): Promise<void>;
  updateRecord(record: HoleshotRecord): Promise<void>;
  removeRecord(holeshotId: string): Promise<void>;
}

export function buildHoleshotRecord(
  { holeshot, samples }: HoleshotWithSamples,
  isSaved: boolean,
): HoleshotRecord {
  const speeds = createSeries(samples, ({ speedMps }) => speedMps);
  const sparklineMps = resampleValues(speeds, SPARKLINE_POINT_COUNT).map((speed) => Number(speed.toFixed(1)));
  return { holeshot, sparklineMps, isSaved };
}

export function getHoleshotCollection(database: Database): Collection<HoleshotRecord> {
  return createCollection(database, 'holeshots', holeshotRecordSchema);
}

export function createHoleshotRepository(
  database: Database,
  pendingOperations: PendingOperations,
): HoleshotRepository {
  const records = getHoleshotCollection(database);
  const sampleRecords = createCollection(database, 'holeshotSamples', holeshotSamplesSchema);

  const getRecordGroup = (holeshotId: string): RecordGroup => ({
    ownerKey: records.getKey(holeshotId),
    keyPrefixes: [sampleRecords.getKey(holeshotId)],
    filePaths: [],
  });

  return {
    hasId: records.hasId,
    readRecords: () => records.readMany(),
    async readSamples(holeshotId) {
      const result = await sampleRecords.read(holeshotId);
      if (result.status === 'found') return result.value;
      throw new Error(`the samples of holeshotId ${holeshotId} are ${result.status}`);
    },
    createRecord: (record, samples) =>
      pendingOperations.createGroup(getRecordGroup(record.holeshot.id), async () => {
        await sampleRecords.write(record.holeshot.id, samples);
        await records.write(record.holeshot.id, record);
      }),
    updateRecord: (record) => records.write(record.holeshot.id, record),
    removeRecord: (holeshotId) => pendingOperations.deleteGroup(getRecordGroup(holeshotId)),
  };
}
