import { ObservableValue } from '../ObservableValue';
import type { JsonStorage } from '../storage/JsonStorage';
import { mutationSchema, type Mutation, type Write } from './mutation';

/** Returns the written id and every written value, since a value can be another record's id. */
function listReferencedIds(write: Write): unknown[] {
  switch (write.kind) {
    case 'create':
      return [write.id, ...Object.values(write.fields)];
    case 'update':
      return [write.id, ...write.changes.map(change => change.operation === 'set' && change.value)];
    case 'delete':
      return [write.id];
  }
}

/** Stands for an unreadable entry, so that the user is told that an edit was lost. */
function createUnreadableMutation(id: string): Mutation {
  return {
    id,
    sequenceNumber: 0,
    title: '',
    createdAt: Date.now(),
    status: 'rejected',
    writes: [],
  };
}

/** The persisted, ordered list of mutations that the server has not confirmed. */
export class MutationQueue {
  readonly mutations = new ObservableValue<readonly Mutation[]>([]);
  private lastSequenceNumber = 0;

  constructor(private readonly storage: JsonStorage) {}

  async hydrate(): Promise<void> {
    const entries = await this.storage.readAll(mutationSchema);
    this.publish([...entries].map(([id, mutation]) => mutation ?? createUnreadableMutation(id)));
    this.lastSequenceNumber = this.mutations.getValue().at(-1)?.sequenceNumber ?? 0;
  }

  /** Persists before publishing: a displayed edit always survives a restart. */
  async append(fields: Pick<Mutation, 'id' | 'title' | 'writes'>): Promise<void> {
    this.lastSequenceNumber += 1;
    const mutation: Mutation = {
      ...fields,
      sequenceNumber: this.lastSequenceNumber,
      createdAt: Date.now(),
      status: 'pending',
    };
    await this.storage.write({ [mutation.id]: mutation });
    this.publish([...this.mutations.getValue(), mutation]);
  }

  /** In memory only: after a restart, a failed mutation is pending again. */
  setStatus(mutationId: string, status: Mutation['status']): void {
    this.publish(
      this.mutations
        .getValue()
        .map(mutation => (mutation.id === mutationId ? { ...mutation, status } : mutation)),
    );
  }

  async reject(mutation: Mutation): Promise<void> {
    await this.storage.write({ [mutation.id]: { ...mutation, status: 'rejected' } });
    this.setStatus(mutation.id, 'rejected');
  }

  async remove(mutationId: string): Promise<void> {
    await this.storage.remove(mutationId);
    this.publish(this.mutations.getValue().filter(mutation => mutation.id !== mutationId));
  }

  /** Returns the first pending mutation that depends on no failed one, directly or transitively. */
  findNextSendable(): Mutation | undefined {
    const blockedIds = new Set<unknown>();
    for (const mutation of this.mutations.getValue()) {
      if (mutation.status === 'rejected') continue;
      const isBlocked =
        mutation.status === 'failed' ||
        mutation.writes.flatMap(listReferencedIds).some(id => blockedIds.has(id));
      if (!isBlocked) return mutation;
      mutation.writes.forEach(write => blockedIds.add(write.id));
    }
    return undefined;
  }

  private publish(mutations: Mutation[]): void {
    this.mutations.setValue(mutations.sort((a, b) => a.sequenceNumber - b.sequenceNumber));
  }
}
