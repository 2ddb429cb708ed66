import type { Page } from 'playwright-core';
import type { CollectionName } from '../../src/domain/cachedCollections';
import { HOST, PORTS } from '../config';

// The rules refuse an unknown collection, and a reserved name is an invalid argument.
const COLLECTIONS_BY_OUTCOME = { rejected: 'unknown', failed: '__reserved__' };

/** Renames `collection` in the page's writes, so that its mutations end with `outcome`. */
export async function simulateWriteFault(
  page: Page,
  collection: CollectionName,
  outcome: keyof typeof COLLECTIONS_BY_OUTCOME,
): Promise<void> {
  await page.route(`http://${HOST}:${PORTS.firestore}/**/Write/**`, (route, request) =>
    route.continue({
      postData: request
        .postData()
        ?.replace(`%2F${collection}%2F`, `%2F${COLLECTIONS_BY_OUTCOME[outcome]}%2F`),
    }),
  );
}
