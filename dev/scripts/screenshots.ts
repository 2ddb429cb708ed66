import '../emulatorEnvironment';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { runMain } from '../../scripts/runMain';
import { launchBrowser } from '../browser';
import { captureScenario, OUTPUT_DIRECTORY, type Variant } from '../screenshots/captureScenario';
import { loadScenarios } from '../screenshots/loadScenarios';
import { SCREEN_STATES, type Scenario } from '../screenshots/Scenario';
import { seedDatabase } from '../seed/seedDatabase';
import { waitForTriggers } from '../triggers';
import { runWithProductionPreview } from './previewServers';

const NARROW_VIEWPORT = { width: 320, height: 690 };

// English is last, so that every account ends in English.
const VARIANTS: Variant[] = [
  { name: 'de-320', locale: 'de', viewport: NARROW_VIEWPORT },
  { name: 'ru-320', locale: 'ru', viewport: NARROW_VIEWPORT },
  { name: 'wide-430', viewport: { width: 430, height: 932 } },
  { name: 'text-130', fontScalePct: 130 },
  { name: 'dark', isDark: true },
  { name: 'light' },
  ...SCREEN_STATES.map(state => ({ name: state, state })),
];

// Usage: npm run screenshots -- [--attach] [pattern]
// `pattern` is a regular expression over file names. `--attach` uses a running `npm run dev`.
const { values, positionals } = parseArgs({
  options: { attach: { type: 'boolean' } },
  allowPositionals: true,
});
const namePattern = new RegExp(positionals[0] ?? '');

/** Takes scenarios from the shared `queue` until it is empty. */
async function captureQueue(browser: Browser, queue: Scenario[], variant: Variant): Promise<void> {
  for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
    const name = `${scenario.name}.${variant.name}`;
    try {
      await captureScenario(browser, scenario, variant);
      console.log(`${OUTPUT_DIRECTORY}/${name}.png`);
    } catch (error) {
      console.error(`${name} failed: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}

async function captureAll(): Promise<void> {
  const scenarios = await loadScenarios();
  const browser = await launchBrowser();
  // A variant sets the accounts' language, so only captures of one variant run concurrently.
  for (const variant of VARIANTS) {
    const queue = scenarios
      .filter(({ states }) => !variant.state || states?.includes(variant.state))
      .filter(({ name }) => namePattern.test(`${name}.${variant.name}`));
    await Promise.all(
      Array.from({ length: availableParallelism() }, () => captureQueue(browser, queue, variant)),
    );
  }
  await browser.close();
}

runMain(async () => {
  if (values.attach) return captureAll();
  await runWithProductionPreview(async () => {
    await seedDatabase();
    await waitForTriggers();
    await captureAll();
  });
});
