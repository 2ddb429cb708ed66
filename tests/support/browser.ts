import type { BrowserContextOptions, Page } from 'playwright-core';
import { createPhonePage, launchBrowser, signInToPreview } from '../../dev/browser';
import type { InitialRoute } from '../../dev/createNavigationState';
import { registerCleanup } from './cleanup';
import type { TestUser } from './factories';

/** Opens a phone-sized page in a browser that is closed after the test. */
export async function createPage(options?: BrowserContextOptions): Promise<Page> {
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  return createPhonePage(browser, options);
}

export async function openPreview(
  user: TestUser,
  route: InitialRoute,
  options?: BrowserContextOptions,
): Promise<Page> {
  const page = await createPage(options);
  await signInToPreview(page, user.email, route);
  return page;
}
