import { z } from 'zod';
import type { WorkgroupRecord } from '../../domain/fields';
import { logError } from '../errors';
import type { JsonStorage } from '../storage/JsonStorage';
import { isFieldMap } from './diffFields';

/** Keeps each stored value, and so each save, near 100 KB at 50,000 records. */
const SHARD_COUNT = 256;

// Records were validated on arrival. Validating every field again would dominate start-up time.
const shardSchema = z.custom<WorkgroupRecord[]>(
  value =>
    Array.isArray(value) &&
    value.every(record => isFieldMap(record) && typeof record.updatedAt === 'number'),
);

function getShardKey(recordId: string): string {
  let hash = 0;
  for (let index = 0; index < recordId.length; index += 1) {
    hash = (hash * 31 + recordId.charCodeAt(index)) % 65_521;
  }
  return String(hash % SHARD_COUNT);
}

/** The server-confirmed records of one collection, in memory and in storage. */
export class CollectionCache {
  readonly records = new Map<string, WorkgroupRecord>();
  /** Server time up to which `records` is complete; null until the first full load. */
  cursor: number | null = null;

  private readonly shardStorage: JsonStorage;
  private readonly shards = new Map<string, WorkgroupRecord[]>();
  private readonly dirtyShardKeys = new Set<string>();
  private persistedCursor: number | null = null;
  private lastPersist = Promise.resolve();

  constructor(private readonly storage: JsonStorage) {
    this.shardStorage = storage.createScope('shards');
  }

  async hydrate(): Promise<void> {
    const [cursor, shards] = await Promise.all([
      this.storage.read('cursor', z.number().nullable()),
      this.shardStorage.readAll(shardSchema),
    ]);
    this.cursor = cursor;
    this.persistedCursor = cursor;
    for (const [shardKey, shard] of shards) {
      if (shard === null) {
        this.cursor = null;
        this.dirtyShardKeys.add(shardKey);
      } else {
        this.shards.set(shardKey, shard);
        shard.forEach(record => this.records.set(record.id, record));
      }
    }
  }

  /** Stores `record` under `id`, or removes `id` when `record` is undefined. */
  setRecord(id: string, record: WorkgroupRecord | undefined): void {
    const shardKey = getShardKey(id);
    const currentShard = this.shards.get(shardKey) ?? [];
    const shard = this.records.has(id)
      ? currentShard.filter(other => other.id !== id)
      : currentShard;
    if (record) {
      shard.push(record);
      this.records.set(id, record);
    } else {
      this.records.delete(id);
    }
    this.shards.set(shardKey, shard);
    this.dirtyShardKeys.add(shardKey);
  }

  replaceRecords(records: WorkgroupRecord[], cursor: number): void {
    [...this.records.keys()].forEach(id => this.setRecord(id, undefined));
    records.forEach(record => this.setRecord(record.id, record));
    this.cursor = cursor;
  }

  /** Writes what changed. Calls are serialized; after a storage error, the next call retries. */
  persist(): Promise<void> {
    this.lastPersist = this.lastPersist.then(() => this.writeChanges());
    return this.lastPersist;
  }

  private async writeChanges(): Promise<void> {
    const { cursor } = this;
    const shardKeys = [...this.dirtyShardKeys];
    this.dirtyShardKeys.clear();
    try {
      // The stored cursor must never claim more than the stored shards hold, so a reset is
      // written before them and an advance after them.
      if (cursor === null) await this.writeCursor(null);
      if (shardKeys.length > 0) {
        await this.shardStorage.write(
          Object.fromEntries(shardKeys.map(key => [key, this.shards.get(key) ?? []])),
        );
      }
      await this.writeCursor(cursor);
    } catch (error) {
      shardKeys.forEach(key => this.dirtyShardKeys.add(key));
      logError('Persisting the cache', error);
    }
  }

  private async writeCursor(cursor: number | null): Promise<void> {
    if (cursor === this.persistedCursor) return;
    await this.storage.write({ cursor });
    this.persistedCursor = cursor;
  }
}
