import { descending } from 'd3-array';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import type { Holeshot, HoleshotSample, HoleshotWithSamples } from '../../lib/model/holeshot';
import {
  buildHoleshotRecord,
  createHoleshotRepository,
  type HoleshotRecord,
} from '../../storage/holeshotRepository';
import type { StoreContext } from '../storeContext';

export type HoleshotDetails = Pick<Holeshot, 'name' | 'notes'>;

interface LibraryState {
  /** Newest first. Includes results that the user has not saved yet. */
  records: readonly HoleshotRecord[];
  unreadableCount: number;
}

export interface HoleshotLibrary {
  state: StoreApi<LibraryState>;
  hydrate(): Promise<void>;
  hasHoleshotId(holeshotId: string): boolean;
  /** Rejects when the run does not exist or its samples cannot be read. */
  readHoleshot(holeshotId: string): Promise<HoleshotWithSamples>;
  /** Stores a saved run atomically. Rejects when its id is in use. */
  addHoleshot(holeshot: Holeshot, samples: HoleshotSample[]): Promise<void>;
  /** Lists the result at once. If its write fails it stays in memory, and the next change writes it. */
  addUnsavedResult(result: HoleshotWithSamples): void;
  updateDetails(holeshotId: string, details: Partial<HoleshotDetails>): Promise<void>;
  saveResult(holeshotId: string, details: HoleshotDetails): Promise<void>;
  removeHoleshot(holeshotId: string): Promise<void>;
}

function sortNewestFirst(records: HoleshotRecord[]): HoleshotRecord[] {
  return records.sort((a, b) => descending(a.holeshot.startedAt, b.holeshot.startedAt));
}

export function createHoleshotLibrary({ database, pendingOperations }: StoreContext): HoleshotLibrary {
  const repository = createHoleshotRepository(database, pendingOperations);
  const state = createStore<LibraryState>(() => ({ records: [], unreadableCount: 0 }));
  const unwrittenSamplesById = new Map<string, HoleshotSample[]>();
  const enqueue = pLimit(1);

  const listOtherRecords = (holeshotId: string): HoleshotRecord[] =>
    state.getState().records.filter(({ holeshot }) => holeshot.id !== holeshotId);

  function getRecord(holeshotId: string): HoleshotRecord {
    const record = state.getState().records.find(({ holeshot }) => holeshot.id === holeshotId);
    if (!record) throw new Error(`no holeshot has holeshotId ${holeshotId}`);
    return record;
  }

  function publishRecord(record: HoleshotRecord): void {
    state.setState({ records: sortNewestFirst([record, ...listOtherRecords(record.holeshot.id)]) });
  }

  async function writeRecord(record: HoleshotRecord): Promise<void> {
    const unwrittenSamples = unwrittenSamplesById.get(record.holeshot.id);
    if (unwrittenSamples) await repository.createRecord(record, unwrittenSamples);
    else await repository.updateRecord(record);
    unwrittenSamplesById.delete(record.holeshot.id);
    publishRecord(record);
  }

  return {
    state,
    hydrate: () =>
      enqueue(async () => {
        const { values, unreadableIds } = await repository.readRecords();
        unwrittenSamplesById.clear();
        state.setState({ records: sortNewestFirst(values), unreadableCount: unreadableIds.length });
      }),
    hasHoleshotId: repository.hasId,
    async readHoleshot(holeshotId) {
      const { holeshot } = getRecord(holeshotId);
      const samples = unwrittenSamplesById.get(holeshotId) ?? (await repository.readSamples(holeshotId));
      return { holeshot, samples };
    },
    addHoleshot: (holeshot, samples) =>
      enqueue(async () => {
        if (repository.hasId(holeshot.id)) throw new Error(`holeshotId ${holeshot.id} is in use`);
        const record = buildHoleshotRecord({ holeshot, samples }, true);
        await repository.createRecord(record, samples);
        publishRecord(record);
      }),
    addUnsavedResult(result) {
      const record = buildHoleshotRecord(result, false);
      unwrittenSamplesById.set(result.holeshot.id, result.samples);
      publishRecord(record);
      enqueue(() => writeRecord(record)).catch(logError);
    },
    updateDetails: (holeshotId, details) =>
      enqueue(() => {
        const record = getRecord(holeshotId);
        return writeRecord({ ...record, holeshot: { ...record.holeshot, ...details } });
      }),
    saveResult: (holeshotId, details) =>
      enqueue(() => {
        const record = getRecord(holeshotId);
        return writeRecord({ ...record, holeshot: { ...record.holeshot, ...details }, isSaved: true });
      }),
    removeHoleshot: (holeshotId) =>
      enqueue(async () => {
        if (!unwrittenSamplesById.delete(holeshotId)) await repository.removeRecord(holeshotId);
        state.setState({ records: listOtherRecords(holeshotId) });
      }),
  };
}
