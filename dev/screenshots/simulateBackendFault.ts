import type { Page, Request } from 'playwright-core';
import { FUNCTIONS_URL, HOST, PORTS } from '../config';

// A Firestore request body is form-encoded JSON.
const QUERY_OR_RECEIPT_PATTERN = /(collectionId%22%3A%22|%2Fmutations)/g;

function isQueryOrReceipt(request: Request): boolean {
  return request.postData()?.match(QUERY_OR_RECEIPT_PATTERN) instanceof Array;
}

/** Lets sign-in succeed, then leaves queries, writes and callables unanswered or refused. */
export async function simulateBackendFault(page: Page, fault: 'loading' | 'error'): Promise<void> {
  await page.route(`${FUNCTIONS_URL}/**`, async route => {
    if (fault === 'error') await route.abort();
  });
  await page.route(`http://${HOST}:${PORTS.firestore}/**`, async (route, request) => {
    if (!isQueryOrReceipt(request)) return route.continue();
    // The rules deny every unknown collection, so a renamed one gives a real permission error.
    if (fault === 'error')
      await route.continue({
        postData: request.postData()?.replace(QUERY_OR_RECEIPT_PATTERN, '$1unknown'),
      });
  });
}
