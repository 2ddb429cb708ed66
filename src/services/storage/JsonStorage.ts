import type { z } from 'zod';
import { logError } from '../errors';
import type { KeyValueStorage } from './KeyValueStorage';

/** Changing a stored format requires a new version and a migration; see docs/offline-sync.md. */
const STORAGE_FORMAT_VERSION = 1;

/** JSON values under a key prefix. */
export class JsonStorage {
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = `v${STORAGE_FORMAT_VERSION}/`,
    private readonly parent?: JsonStorage,
  ) {}

  createScope(name: string): JsonStorage {
    return new JsonStorage(this.storage, `${this.prefix}${name}/`, this);
  }

  /** Makes every later `write` to this scope, or to one created from it, fail. */
  close(): void {
    this.isClosed = true;
  }

  /** Returns null for a missing or corrupt value. */
  async read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const fullKey = this.prefix + key;
    const entries = await this.storage.getMany([fullKey]);
    return parseEntry(fullKey, entries[fullKey], schema);
  }

  /** Returns every value in this scope by key, with null for a corrupt one. */
  async readAll<Value>(schema: z.ZodType<Value>): Promise<Map<string, Value | null>> {
    const entries = await this.storage.getMany(await this.listFullKeys());
    return new Map(
      Object.entries(entries).map(([fullKey, json]) => [
        fullKey.slice(this.prefix.length),
        parseEntry(fullKey, json, schema),
      ]),
    );
  }

  async write(valuesByKey: Record<string, unknown>): Promise<void> {
    if (!this.isWritable()) throw new Error(`storage scope ${this.prefix} is closed`);
    const entries = Object.entries(valuesByKey).map(
      ([key, value]) => [this.prefix + key, JSON.stringify(value)] as const,
    );
    await this.storage.setMany(Object.fromEntries(entries));
  }

  async remove(key: string): Promise<void> {
    await this.storage.removeMany([this.prefix + key]);
  }

  async clear(): Promise<void> {
    await this.storage.removeMany(await this.listFullKeys());
  }

  private isWritable(): boolean {
    return !this.isClosed && (this.parent?.isWritable() ?? true);
  }

  private async listFullKeys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
  }
}

function parseEntry<Value>(
  key: string,
  json: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  if (json === null || json === undefined) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    logError(`Parsing storage key ${key}`, error);
    return null;
  }
}
