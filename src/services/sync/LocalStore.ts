import { CACHED_ACTIVITY_TYPES } from '../../domain/activity';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordOf,
} from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { ObservableValue } from '../ObservableValue';
import type { JsonStorage } from '../storage/JsonStorage';
import { applyWrite } from './applyWrite';
import { CollectionCache } from './CollectionCache';
import type { Write } from './mutation';
import type { MutationQueue } from './MutationQueue';

export type SyncStatus = 'synced' | 'pending' | 'failed';

interface CollectionView {
  records: ReadonlyMap<string, WorkgroupRecord>;
  queuedWrites: Write[];
}

function isUncachedActivity(write: Write): boolean {
  return (
    write.collection === 'activities' &&
    write.kind === 'create' &&
    !CACHED_ACTIVITY_TYPES.some(type => type === write.fields.type)
  );
}

/** What screens read: the cached records with the queued mutations applied on top. */
export class LocalStore {
  private readonly revision = new ObservableValue(0);
  private readonly caches = new Map<CollectionName, CollectionCache>();
  private readonly views = new Map<CollectionName, CollectionView>();
  readonly subscribe = this.revision.subscribe;

  constructor(
    private readonly storage: JsonStorage,
    private readonly queue: MutationQueue,
    private readonly workgroupId: string,
  ) {
    queue.mutations.subscribe(() =>
      this.invalidate(COLLECTION_NAMES.filter(name => this.hasQueueChanged(name))),
    );
  }

  async hydrate(): Promise<void> {
    await Promise.all(COLLECTION_NAMES.map(name => this.getCache(name).hydrate()));
  }

  async persist(): Promise<void> {
    await Promise.all(COLLECTION_NAMES.map(name => this.getCache(name).persist()));
  }

  getCache(name: CollectionName): CollectionCache {
    const cache = this.caches.get(name) ?? new CollectionCache(this.storage.createScope(name));
    this.caches.set(name, cache);
    return cache;
  }

  /** Returns the same map until the collection changes. Unchanged records keep their identity. */
  getRecords<Name extends CollectionName>(name: Name): ReadonlyMap<string, RecordOf<Name>> {
    const view = this.views.get(name) ?? this.createView(name);
    this.views.set(name, view);
    // Every record in this view was parsed with CACHED_SCHEMAS[name].
    return view.records as ReadonlyMap<string, RecordOf<Name>>;
  }

  isLoaded(name: CollectionName): boolean {
    return this.getCache(name).cursor !== null;
  }

  getSyncStatus(name: CollectionName, id: string): SyncStatus {
    const statuses = this.queue.mutations
      .getValue()
      .filter(mutation =>
        mutation.writes.some(write => write.collection === name && write.id === id),
      )
      .map(mutation => mutation.status);
    if (statuses.includes('failed')) return 'failed';
    return statuses.includes('pending') ? 'pending' : 'synced';
  }

  getConfirmedRecord(write: Write): WorkgroupRecord | undefined {
    return this.getCache(write.collection).records.get(write.id);
  }

  /**
   * Keeps a committed write displayed until the listener delivers its result. If the listener has
   * replaced `recordBeforeCommit` meanwhile, its version may be the newer one and is kept.
   */
  applyCommittedWrite(write: Write, recordBeforeCommit: WorkgroupRecord | undefined): void {
    const wasReplaced = this.getConfirmedRecord(write) !== recordBeforeCommit;
    if (wasReplaced || isUncachedActivity(write)) return;
    this.getCache(write.collection).setRecord(
      write.id,
      applyWrite(recordBeforeCommit, write, this.workgroupId),
    );
    this.views.delete(write.collection);
  }

  invalidate(names: CollectionName[]): void {
    names.forEach(name => this.views.delete(name));
    this.revision.setValue(this.revision.getValue() + 1);
  }

  private listQueuedWrites(name: CollectionName): Write[] {
    return this.queue.mutations
      .getValue()
      .flatMap(mutation => (mutation.status === 'rejected' ? [] : mutation.writes))
      .filter(write => write.collection === name);
  }

  private hasQueueChanged(name: CollectionName): boolean {
    const previousWrites = this.views.get(name)?.queuedWrites ?? [];
    const writes = this.listQueuedWrites(name);
    return (
      writes.length !== previousWrites.length ||
      writes.some((write, index) => write !== previousWrites[index])
    );
  }

  private createView(name: CollectionName): CollectionView {
    const records = new Map(this.getCache(name).records);
    const queuedWrites = this.listQueuedWrites(name);
    for (const write of queuedWrites) {
      const record = applyWrite(records.get(write.id), write, this.workgroupId);
      if (record) records.set(write.id, record);
      else records.delete(write.id);
    }
    return { records, queuedWrites };
  }
}
