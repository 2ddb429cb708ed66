import type { Browser, Page, ViewportSize } from 'playwright-core';
import { addUpdatedAt } from '../../functions/src/shared/records';
import type { Locale } from '../../src/domain/locale';
import { createI18n } from '../../src/i18n/createI18n';
import { adminFirestore } from '../adminFirestore';
import { createPhonePage, loadPreview, setPreviewOnline, signInToPreview } from '../browser';
import { ACCOUNTS } from '../seed/accounts';
import type { Scenario, ScreenState } from './Scenario';
import { simulateBackendFault } from './simulateBackendFault';

export const OUTPUT_DIRECTORY = 'dist/screenshots';
const TRANSITION_DURATION_MS = 450;
const DISCONNECT_DURATION_MS = 100;

export interface Variant {
  name: string;
  locale?: Locale;
  isDark?: boolean;
  viewport?: ViewportSize;
  /** The phone's font scale setting. */
  fontScalePct?: number;
  state?: ScreenState;
}

async function waitUntilSettled(page: Page, loadingLabel: string | null): Promise<void> {
  if (loadingLabel)
    await page
      .getByRole('progressbar', { name: loadingLabel })
      .first()
      .waitFor({ state: 'hidden', timeout: 25_000 });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && [...document.images].every(image => image.complete),
  );
}

async function setAccountLocale(userId: string, locale: Locale): Promise<void> {
  const user = await adminFirestore.doc(`users/${userId}`).get();
  if (user.get('locale') !== locale) await user.ref.update(addUpdatedAt({ locale }));
}

/** The app subscribes to tombstones once it has loaded every collection. */
async function waitForFirstLoad(page: Page): Promise<void> {
  await page.waitForRequest(request => request.postData()?.includes('tombstones') === true);
}

/** Icons, avatars and tab labels keep their size, as they do on a phone. */
async function scaleText(page: Page, fontScalePct: number): Promise<void> {
  await page.addStyleTag({
    content: `html { text-size-adjust: ${fontScalePct}% !important; }
      [aria-hidden=true], [role=tab]:has([aria-hidden]) { text-size-adjust: 100%; }`,
  });
}

export async function captureScenario(
  browser: Browser,
  scenario: Scenario,
  { name, locale = 'en', isDark, viewport, fontScalePct, state }: Variant,
): Promise<void> {
  const { t } = createI18n(locale);
  const { account: accountName = 'admin', route } = scenario;
  const hasBackendFault = state === 'loading' || state === 'error';
  const loadingLabel = state === 'loading' ? null : t('common.loading');
  const page = await createPhonePage(browser, {
    locale,
    colorScheme: isDark ? 'dark' : 'light',
    deviceScaleFactor: 1.5,
    // Chromium applies text-size-adjust only in mobile emulation.
    isMobile: fontScalePct !== undefined,
    ...(viewport && { viewport }),
  });
  try {
    if (hasBackendFault) await simulateBackendFault(page, state);
    if (accountName === null) {
      await loadPreview(page);
    } else {
      const account = ACCOUNTS[state === 'empty' ? 'empty' : accountName];
      await setAccountLocale(account.id, locale);
      await Promise.all([
        hasBackendFault || waitForFirstLoad(page),
        signInToPreview(page, account.email, route),
      ]);
    }
    if (fontScalePct) await scaleText(page, fontScalePct);
    await waitUntilSettled(page, loadingLabel);
    if (state === 'offline') await setPreviewOnline(page, false);
    await scenario.prepare?.(page, t);
    if (scenario.prepare || state === 'offline') await waitUntilSettled(page, loadingLabel);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scenario.name}.${name}.png` });
    // The emulator keeps the listeners of a page that closes while connected, and slows with each.
    await setPreviewOnline(page, false);
    await page.waitForTimeout(DISCONNECT_DURATION_MS);
  } finally {
    await page.close();
  }
}
