import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { hasGrpcStatus } from '../shared/hasGrpcStatus';
import type { ListedBoat } from './listedBoats';
import type { SyncResult } from './portalFeed';

/** Rethrows `error` unless it says that the document changed or was deleted after it was read. */
export function ignoreStaleWrite(error: unknown): void {
  if (!hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)) throw error;
}

/** Skips a listing that changed after it was read, because that change has its own trigger. */
export async function storeSyncResult(
  { listing, listingDocument }: ListedBoat,
  result: SyncResult,
): Promise<void> {
  const fields = { ...result, state: result.error ? 'error' : 'synced' };
  if (isDeepStrictEqual({ ...listing, ...fields }, listing)) return;
  await listingDocument.ref
    .update(
      { ...fields, ...(!result.error && { syncedAt: FieldValue.serverTimestamp() }) },
      { lastUpdateTime: listingDocument.updateTime },
    )
    .catch(ignoreStaleWrite);
}
