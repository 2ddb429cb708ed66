import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  writtenByteCount = 0;

  getAllKeys(): Promise<string[]> {
    return Promise.resolve([...this.entries.keys()]);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Promise.resolve(
      Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null])),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    this.writtenByteCount += Buffer.byteLength(Object.values(entries).join(''));
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
    return Promise.resolve();
  }

  removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
    return Promise.resolve();
  }
}
