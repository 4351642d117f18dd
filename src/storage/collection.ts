import * as z from 'zod';

import type { Database } from './database';

const STORAGE_FORMAT_VERSION = 1;

type ReadResult<Value> = { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

export interface CollectionContent<Value> {
  values: Value[];
  /** Records that are damaged or from a later format. They stay in storage untouched. */
  unreadableIds: string[];
}

/** Versioned JSON records of one type. A failed read rejects; it is never reported as missing data. */
export interface Collection<Value> {
  getKey(id: string): string;
  listIds(): string[];
  hasId(id: string): boolean;
  read(id: string): Promise<ReadResult<Value>>;
  /** Reads `ids` in order, or the whole collection. Missing records are left out. */
  readMany(ids?: readonly string[]): Promise<CollectionContent<Value>>;
  write(id: string, value: Value): Promise<void>;
  /** Not atomic. */
  writeMany(entries: readonly (readonly [id: string, value: Value])[]): Promise<void>;
  remove(id: string): Promise<void>;
}

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: z.unknown() });

function decodeRecord<Value>(text: string | null, schema: z.ZodType<Value>): ReadResult<Value> {
  if (text === null) return { status: 'missing' };
  try {
    return { status: 'found', value: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
  } catch {
    return { status: 'unreadable' };
  }
}

export function createCollection<Value>(
  database: Database,
  name: string,
  schema: z.ZodType<Value>,
): Collection<Value> {
  const getKey = (id: string): string => `${name}/${id}`;

  /** Validates on write too, so that the app never stores what it cannot read. */
  const writeMany: Collection<Value>['writeMany'] = async (entries) =>
    database.write(
      entries.map(([id, value]) => [
        getKey(id),
        JSON.stringify({ version: STORAGE_FORMAT_VERSION, data: schema.parse(value) }),
      ]),
    );

  return {
    getKey,
    listIds: () => database.listIds(name),
    hasId: (id) => database.hasKey(getKey(id)),
    async read(id) {
      const [text = null] = await database.read([getKey(id)]);
      return decodeRecord(text, schema);
    },
    async readMany(ids = database.listIds(name)) {
      const texts = await database.read(ids.map(getKey));
      const content: CollectionContent<Value> = { values: [], unreadableIds: [] };
      ids.forEach((id, index) => {
        const result = decodeRecord(texts[index] ?? null, schema);
        if (result.status === 'found') content.values.push(result.value);
        if (result.status === 'unreadable') content.unreadableIds.push(id);
      });
      return content;
    },
    write: (id, value) => writeMany([[id, value]]),
    writeMany,
    remove: (id) => database.remove([getKey(id)]),
  };
}
