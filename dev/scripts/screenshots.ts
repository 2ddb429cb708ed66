import '../emulatorEnvironment';
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runMain } from '../../scripts/runMain';
import { launchBrowser } from '../browser';
import { captureScenario, OUTPUT_DIRECTORY, type Variant } from '../screenshots/captureScenario';
import type { Scenario } from '../screenshots/Scenario';
import { seedDatabase } from '../seed/seedDatabase';
import { runWithProductionPreview } from './previewServers';

// English is last, so that every account ends in English.
const VARIANTS: Variant[] = [
  { name: 'de-320', locale: 'de' },
  { name: 'ru-320', locale: 'ru' },
  { name: 'dark', isDark: true },
  { name: 'light' },
];

// Usage: npm run screenshots -- [--attach] [pattern]
// `pattern` is a regular expression over file names. `--attach` uses a running `npm run dev`.
const { values, positionals } = parseArgs({
  options: { attach: { type: 'boolean' } },
  allowPositionals: true,
});
const namePattern = new RegExp(positionals[0] ?? '');

async function importScenarios(fileName: string): Promise<Scenario[]> {
  const { scenarios } = (await import(`../screenshots/scenarios/${fileName}`)) as {
    scenarios: Scenario[];
  };
  return scenarios;
}

async function captureAll(): Promise<void> {
  const scenarios = (
    await Promise.all(readdirSync('dev/screenshots/scenarios').map(importScenarios))
  ).flat();
  const browser = await launchBrowser();
  for (const scenario of scenarios) {
    const stateVariants = (scenario.states ?? []).map(state => ({ name: state, state }));
    for (const variant of [...VARIANTS, ...stateVariants]) {
      const name = `${scenario.name}.${variant.name}`;
      if (!namePattern.test(name)) continue;
      try {
        await captureScenario(browser, scenario, variant);
        console.log(`${OUTPUT_DIRECTORY}/${name}.png`);
      } catch (error) {
        console.error(`${name} failed: ${String(error)}`);
        process.exitCode = 1;
      }
    }
  }
  await browser.close();
}

runMain(async () => {
  if (values.attach) return captureAll();
  await runWithProductionPreview(async () => {
    await seedDatabase();
    await captureAll();
  });
});
