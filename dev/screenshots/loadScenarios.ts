import { readdirSync } from 'node:fs';
import type { Scenario } from './Scenario';

async function importScenarios(fileName: string): Promise<Scenario[]> {
  const { scenarios } = (await import(`./scenarios/${fileName}`)) as { scenarios: Scenario[] };
  return scenarios;
}

/** Returns the scenarios of every file in scenarios/. */
export async function loadScenarios(): Promise<Scenario[]> {
  return (await Promise.all(readdirSync('dev/screenshots/scenarios').map(importScenarios))).flat();
}
