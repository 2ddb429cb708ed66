import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { fetchDocument } from '../shared/records';

/** Longer than one upload, including its reads and writes. */
const LEASE_DURATION_MS = 120_000;

const leaseSchema = z.object({
  runId: z.string(),
  expiryTime: z.number(),
  hasPendingChange: z.boolean(),
});

function createLease(runId: string): z.infer<typeof leaseSchema> {
  return { runId, expiryTime: Date.now() + LEASE_DURATION_MS, hasPendingChange: false };
}

function acquireLease(reference: DocumentReference, runId: string): Promise<boolean> {
  return getFirestore().runTransaction(async transaction => {
    const lease = await fetchDocument(leaseSchema, reference, transaction);
    if (!lease || lease.expiryTime <= Date.now()) {
      transaction.set(reference, createLease(runId));
      return true;
    }
    // The earlier attempt of this event may have crashed. Failing makes the platform retry later.
    if (lease.runId === runId) throw new Error(`${reference.path} is still held by run ${runId}`);
    if (!lease.hasPendingChange) transaction.update(reference, { hasPendingChange: true });
    return false;
  });
}

/** Renews the lease and returns true when a change arrived meanwhile. Otherwise releases it. */
function renewIfPending(reference: DocumentReference, runId: string): Promise<boolean> {
  return getFirestore().runTransaction(async transaction => {
    const lease = await fetchDocument(leaseSchema, reference, transaction);
    if (lease?.runId !== runId) return false;
    if (lease.hasPendingChange) transaction.set(reference, createLease(runId));
    else transaction.delete(reference);
    return lease.hasPendingChange;
  });
}

/**
 * Runs one upload at a time for a channel, so an older feed never overwrites a newer one. A call
 * during an upload returns at once, and the lease holder uploads again. `runId` is the event id.
 */
export async function runWithUploadLease(
  channelId: string,
  runId: string,
  uploadFeed: () => Promise<void>,
): Promise<void> {
  const reference = getFirestore().doc(`portalUploads/${channelId}`);
  if (!(await acquireLease(reference, runId))) return;
  do {
    await uploadFeed();
  } while (await renewIfPending(reference, runId));
}
