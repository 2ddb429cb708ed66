import type { Random } from '../../dev/createRandom';
import type { Mutation } from '../../src/services/sync/mutation';
import type { TestUser } from '../support/factories';
import { MemoryStorage } from '../support/MemoryStorage';
import { TestDevice } from '../support/TestDevice';

export class InjectedStorageError extends Error {}

class FaultyStorage extends MemoryStorage {
  failurePercent = 0;
  failureCount = 0;

  constructor(private readonly random: Random) {
    super();
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    this.injectFailure();
    await super.setMany(entries);
  }

  override async removeMany(keys: string[]): Promise<void> {
    this.injectFailure();
    await super.removeMany(keys);
  }

  private injectFailure(): void {
    if (this.random.nextInteger(1, 100) > this.failurePercent) return;
    this.failureCount += 1;
    throw new InjectedStorageError(`write failed at failurePercent ${this.failurePercent}`);
  }
}

/** A phone that runs the real sync code on unreliable storage. */
export class SimulatedClient {
  readonly storage: FaultyStorage;
  readonly device: TestDevice;
  /** Every mutation whose save succeeded, by id. */
  readonly savedMutations = new Map<string, Mutation>();

  constructor(
    readonly user: TestUser,
    random: Random,
  ) {
    this.storage = new FaultyStorage(random);
    this.device = new TestDevice(this.storage);
  }

  listQueuedMutations(): readonly Mutation[] {
    return this.device.getSession().sync.queue.mutations.getValue();
  }

  recordSavedMutations(): void {
    this.listQueuedMutations().forEach(mutation => this.savedMutations.set(mutation.id, mutation));
  }

  /** Ends the process without letting it write anything more, then starts it again. */
  async crashAndRestart(): Promise<void> {
    const { failurePercent } = this.storage;
    this.storage.failurePercent = 100;
    await this.device.sessionManager.dispose();
    this.storage.failurePercent = failurePercent;
    await this.device.restart();
  }
}
