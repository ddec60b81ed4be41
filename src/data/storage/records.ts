import { Mutex } from 'async-mutex';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import type { KeyValueStorage } from '../dependencies';

const FORMAT_VERSION = 1;
const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export type ReadResult<Value> = { status: 'found'; value: Value } | { status: 'missing' | 'damaged' };

/** A value with another format version, or that fails `schema`, is `damaged`. A storage error rejects. */
export async function readRecord<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<ReadResult<Value>> {
  const text = await storage.getItem(key);
  if (text === null) return { status: 'missing' };
  const [, json] = attempt((): unknown => JSON.parse(text));
  const envelope = envelopeSchema.safeParse(json);
  const record = envelope.success ? schema.safeParse(envelope.data.value) : envelope;
  return record.success ? { status: 'found', value: record.data as Value } : { status: 'damaged' };
}

export function writeRecord(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

/** One key and its last stored value. Updates run in order, and a failed write leaves `value` unchanged. */
export class StoredRecord<Value> {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    public value: Value,
  ) {}

  /** Keeps the initial `value` unless the result is `found`. */
  async load(schema: z.ZodType<Value>): Promise<ReadResult<Value>['status']> {
    const result = await readRecord(this.storage, this.key, schema);
    if (result.status === 'found') this.value = result.value;
    return result.status;
  }

  /** Writes nothing when `getNextValue` returns its argument. */
  update(getNextValue: (value: Value) => Value): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const nextValue = getNextValue(this.value);
      if (nextValue === this.value) return;
      await writeRecord(this.storage, this.key, nextValue);
      this.value = nextValue;
    });
  }
}
