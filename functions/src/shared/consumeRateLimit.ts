import { getFirestore, Timestamp } from 'firebase-admin/firestore';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Counts one request for `key` in the current fixed window. Returns false above the limit. */
export function consumeRateLimit(key: string, { maxCount, windowMs }: RateLimit): Promise<boolean> {
  const reference = getFirestore().collection('rateLimits').doc(key);
  return getFirestore().runTransaction(async transaction => {
    const document = await transaction.get(reference);
    const expiresAt: unknown = document.get('expiresAt');
    if (!(expiresAt instanceof Timestamp) || expiresAt.toMillis() <= Date.now()) {
      transaction.set(reference, {
        count: 1,
        expiresAt: Timestamp.fromMillis(Date.now() + windowMs),
      });
      return true;
    }
    const count = Number(document.get('count')) + 1;
    if (count <= maxCount) transaction.update(reference, { count });
    return count <= maxCount;
  });
}
