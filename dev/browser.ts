import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { PREVIEW_URL } from './config';
import type { InitialRoute } from './createNavigationState';
import { findChromium } from './scripts/prerequisites';
import { TEST_PASSWORD } from './seed/accounts';

// Drives the preview for browser tests, screenshots and benchmarks.

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking', '--disable-gpu'],
  });
}

export async function createPhonePage(
  browser: Browser,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    ...options,
  });
  page.setDefaultTimeout(45_000);
  // Closing the page fails the caller at once, instead of after a timeout.
  page.on(
    'pageerror',
    error => void page.close({ reason: `Uncaught error in the preview: ${error.stack}` }),
  );
  // Firebase Auth cuts its timeout to 5 s on a host whose only network is loopback.
  await page.addInitScript("Object.defineProperty(navigator, 'onLine', { value: true })");
  return page;
}

/** Loads the preview, which on a signed-in page is an app restart. */
export async function loadPreview(page: Page, route: InitialRoute = 'Today'): Promise<void> {
  await page.goto(`${PREVIEW_URL}/?route=${encodeURIComponent(JSON.stringify(route))}`);
}

export async function submitCredentials(
  page: Page,
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await page.locator('input[inputmode=email]').fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

export async function signInToPreview(
  page: Page,
  email: string,
  route?: InitialRoute,
): Promise<void> {
  await loadPreview(page, route);
  await submitCredentials(page, email);
  await page.getByRole('heading', { name: 'Keelson', exact: true }).waitFor({ state: 'detached' });
}

/** Changes what the connectivity adapter reports. The preview itself stays reachable. */
export async function setPreviewOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(type => dispatchEvent(new Event(type)), isOnline ? 'online' : 'offline');
}
