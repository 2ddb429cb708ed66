import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { COLLECTION_NAMES } from '../../domain/cachedCollections';
import { SYNC_RETENTION_MS } from '../../domain/tombstone';
import { logError } from '../errors';
import { ObservableValue, type Observable } from '../ObservableValue';
import type { JsonStorage } from '../storage/JsonStorage';
import { applyWrite } from './applyWrite';
import {
  commitMutation,
  createDocumentId,
  fetchServerTime,
  type SyncContext,
} from './commitMutation';
import { loadCollection } from './loadCollection';
import { LocalStore } from './LocalStore';
import type { Mutation, Write } from './mutation';
import { MutationQueue } from './MutationQueue';
import { subscribeToChanges } from './subscribeToChanges';

const RECONNECT_DELAY_MS = 10_000;
// serverTimestamp() is request time, not commit time, so the cursor trails the server's clock.
export const CURSOR_OVERLAP_MS = 5_000;

type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'error';

/** Connects the local store and the mutation queue to Firestore whenever the phone is online. */
export class SyncEngine {
  readonly queue: MutationQueue;
  readonly store: LocalStore;
  readonly connectionStatus = new ObservableValue<ConnectionStatus>('disconnected');

  private readonly cacheStorage: JsonStorage;
  private isRunning = false;
  private sendingMutationId: string | null = null;
  /** Identifies the current connection attempt, so that an earlier one ignores its late result. */
  private connectionId = 0;
  private readonly connectionCleanups: (() => void)[] = [];
  private unsubscribeFromConnectivity?: () => void;

  constructor(
    private readonly context: SyncContext,
    storage: JsonStorage,
    private readonly isOnline: Observable<boolean>,
  ) {
    this.cacheStorage = storage.createScope('cache');
    this.queue = new MutationQueue(storage.createScope('queue'));
    this.store = new LocalStore(this.cacheStorage, this.queue, context.workgroupId);
  }

  async hydrate(): Promise<void> {
    await Promise.all([this.store.hydrate(), this.queue.hydrate()]);
  }

  start(): void {
    this.isRunning = true;
    this.unsubscribeFromConnectivity = this.isOnline.subscribe(() => {
      this.disconnect();
      // On React Native the SDK has no connectivity monitor; enableNetwork resets its backoff.
      void (this.isOnline.getValue() ? enableNetwork : disableNetwork)(this.context.firestore);
      this.reconnect();
    });
    if (!this.isOnline.getValue()) void disableNetwork(this.context.firestore);
    this.reconnect();
  }

  /** Resolves when the engine will write no more to storage. */
  async stop(): Promise<void> {
    this.isRunning = false;
    this.unsubscribeFromConnectivity?.();
    this.disconnect();
    await this.store.persist();
  }

  async clearCache(): Promise<void> {
    await this.cacheStorage.clear();
  }

  createId(): string {
    return createDocumentId(this.context.firestore);
  }

  /** Resolves once the writes are persisted and displayed; it never waits for the network. */
  async enqueueMutation(title: string, writes: Write[]): Promise<void> {
    const effectiveWrites = writes.filter(
      write => write.kind !== 'update' || write.changes.length > 0,
    );
    if (effectiveWrites.length === 0) return;
    // Throws for a write that its schema refuses, before the queue can persist it.
    effectiveWrites.forEach(write =>
      applyWrite(this.store.getConfirmedRecord(write), write, this.context.workgroupId),
    );
    await this.queue.append({ id: this.createId(), title, writes: effectiveWrites });
    void this.sendMutations();
  }

  retryFailedMutations(): void {
    for (const mutation of this.queue.mutations.getValue()) {
      if (mutation.status === 'failed') this.queue.setStatus(mutation.id, 'pending');
    }
    void this.sendMutations();
  }

  /** Returns false for a mutation that the SDK already holds or has sent. */
  async discardMutation(mutationId: string): Promise<boolean> {
    const isQueued = this.queue.mutations.getValue().some(({ id }) => id === mutationId);
    if (!isQueued || mutationId === this.sendingMutationId) return false;
    // A failed mutation is not sent while storage removes it.
    this.queue.setStatus(mutationId, 'failed');
    await this.queue.remove(mutationId);
    void this.sendMutations();
    return true;
  }

  /** Resubscribes from the current cursors, because Firestore bills a resumed query in full. */
  reconnect(): void {
    this.disconnect();
    if (!this.isRunning || !this.isOnline.getValue()) return;
    const { connectionId } = this;
    this.connectionStatus.setValue('connecting');
    this.connect(connectionId).catch((error: unknown) => {
      if (connectionId === this.connectionId) this.scheduleReconnect(error);
    });
  }

  private async connect(connectionId: number): Promise<void> {
    const nextCursor = (await fetchServerTime(this.context)) - CURSOR_OVERLAP_MS;
    if (connectionId !== this.connectionId) return;
    for (const name of COLLECTION_NAMES) {
      const cache = this.store.getCache(name);
      // The tombstones that an older cache needs have expired.
      if (cache.cursor !== null && cache.cursor > nextCursor - SYNC_RETENTION_MS) continue;
      const records = await loadCollection(this.context, name);
      if (connectionId !== this.connectionId) return;
      cache.replaceRecords(records, nextCursor);
      void cache.persist();
      this.store.invalidate([name]);
    }
    this.connectionCleanups.push(
      subscribeToChanges(this.context, {
        store: this.store,
        nextCursor,
        onCaughtUp: () => {
          this.connectionStatus.setValue('connected');
          this.retryFailedMutations();
        },
        onError: error => this.scheduleReconnect(error),
      }),
    );
  }

  private disconnect(): void {
    this.connectionId += 1;
    this.connectionCleanups.splice(0).forEach(cleanUp => cleanUp());
    this.connectionStatus.setValue('disconnected');
  }

  private scheduleReconnect(error: unknown): void {
    logError('Subscribing to changes', error);
    this.disconnect();
    this.connectionStatus.setValue('error');
    const timer = setTimeout(() => this.reconnect(), RECONNECT_DELAY_MS);
    this.connectionCleanups.push(() => clearTimeout(timer));
  }

  /** The SDK's own write queue cannot be cancelled, so it gets one mutation at a time. */
  private async sendMutations(): Promise<void> {
    if (this.sendingMutationId !== null) return;
    while (this.connectionStatus.getValue() === 'connected') {
      const mutation = this.queue.findNextSendable();
      if (!mutation) break;
      this.sendingMutationId = mutation.id;
      await this.sendMutation(mutation);
    }
    this.sendingMutationId = null;
  }

  private async sendMutation(mutation: Mutation): Promise<void> {
    const recordsBeforeCommit = mutation.writes.map(write => this.store.getConfirmedRecord(write));
    const { connectionId } = this;
    try {
      const outcome = await commitMutation(this.context, mutation);
      if (!this.isRunning) return;
      if (outcome === 'rejected') return await this.queue.reject(mutation);
      if (outcome === 'committed') {
        mutation.writes.forEach((write, index) =>
          this.store.applyCommittedWrite(write, recordsBeforeCommit[index]),
        );
        await this.store.persist();
      }
      await this.queue.remove(mutation.id);
    } catch (error) {
      // An error caused by a lost connection leaves the mutation pending for the next connection.
      if (connectionId !== this.connectionId) return;
      logError(`Sending mutation ${mutation.id}`, error);
      this.queue.setStatus(mutation.id, 'failed');
    }
  }
}
