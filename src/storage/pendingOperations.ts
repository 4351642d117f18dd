import * as z from 'zod';

import { logError } from '../lib/async/logError';
import { filePathSchema } from '../lib/model/filePath';
import type { FileStore } from '../services/fileStore';
import { createCollection } from './collection';
import type { Database } from './database';

const recordGroupSchema = z.object({
  /** The record whose presence decides whether the rest of the group exists. */
  ownerKey: z.string(),
  /** Selects the dependent records. A whole key selects that record. */
  keyPrefixes: z.array(z.string().min(1)),
  /** Dependent files and directories. */
  filePaths: z.array(filePathSchema),
});

export type RecordGroup = z.infer<typeof recordGroupSchema>;

/**
 * Makes the creation or deletion of a group of records and files atomic across a kill.
 * The group is persisted first. Settling it removes its dependents unless its owner record exists.
 */
export interface PendingOperations {
  /** Runs `writeGroup`, which must write the owner record last. If it rejects, nothing of the group stays. */
  createGroup(group: RecordGroup, writeGroup: () => Promise<void>): Promise<void>;
  /** Resolves once the owner record is removed. Dependents that resist removal go at the next launch. */
  deleteGroup(group: RecordGroup): Promise<void>;
  /**
   * Removes only the owner record and returns the function that settles the group.
   * Writing the owner record again before that call undoes the deletion.
   */
  beginDeletion(group: RecordGroup): Promise<() => Promise<void>>;
  /** Settles the operations that an earlier launch left. */
  settleAll(): Promise<void>;
}

export function createPendingOperations(
  database: Database,
  files: FileStore,
  createId: () => string,
): PendingOperations {
  const operations = createCollection(
    database,
    'pendingOperations',
    recordGroupSchema.extend({ id: z.string() }),
  );

  async function settleOperation(id: string, group: RecordGroup): Promise<void> {
    const [ownerRecord] = await database.read([group.ownerKey]);
    if (ownerRecord === null) {
      await database.remove(group.keyPrefixes.flatMap((prefix) => database.listKeys(prefix)));
      for (const filePath of group.filePaths) await files.remove(filePath);
    }
    await operations.remove(id);
  }

  /** The returned function never rejects: a group that fails to settle stays pending. */
  async function beginOperation(group: RecordGroup): Promise<() => Promise<void>> {
    const id = createId();
    await operations.write(id, { id, ...group });
    return () => settleOperation(id, group).catch(logError);
  }

  async function beginDeletion(group: RecordGroup): Promise<() => Promise<void>> {
    const settleGroup = await beginOperation(group);
    await database.remove([group.ownerKey]);
    return settleGroup;
  }

  return {
    async createGroup(group, writeGroup) {
      const settleGroup = await beginOperation(group);
      try {
        await writeGroup();
      } catch (error) {
        // A rejected write of the owner can still take effect, so the files go only after it is removed.
        await database.remove([group.ownerKey]).then(settleGroup, logError);
        throw error;
      }
      await settleGroup();
    },
    async deleteGroup(group) {
      const settleGroup = await beginDeletion(group);
      await settleGroup();
    },
    beginDeletion,
    async settleAll() {
      const { values } = await operations.readMany();
      for (const operation of values) await settleOperation(operation.id, operation).catch(logError);
    },
  };
}
