import { context } from 'esbuild';
import { readdirSync, readFileSync, rmSync, watch, writeFileSync } from 'node:fs';
import { createFunctionsBuildOptions } from '../../scripts/functionsBuild';
import { PORTS } from '../config';
import { DEV_DATA_DIRECTORY } from '../server/handleMediaRequest';
import { startDevServer } from '../server/startDevServer';
import { requireCommand, requireFreePort } from './prerequisites';
import { startEmulators } from './startEmulators';

function assembleRules(): void {
  const sections = readdirSync('rules')
    .filter(name => name.endsWith('.rules'))
    .map(name => readFileSync(`rules/${name}`, 'utf8'));
  writeFileSync(
    'firestore.rules',
    `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${sections.join('')}  }\n}\n`,
  );
}

/** Runs `task` while empty emulators and the development server are up. */
export async function runWithBackend(task: () => Promise<void>): Promise<void> {
  requireCommand(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools');
  requireCommand(['java'], 'Install Java, which the Firestore emulator needs.');
  for (const [name, port] of Object.entries(PORTS)) await requireFreePort(name, port);

  rmSync(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  assembleRules();
  watch('rules', assembleRules).unref();
  const functionsBuild = await context(
    createFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  const devServer = await startDevServer();

  const startup = startEmulators();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(
      signal,
      () => void startup.then(stopEmulators => stopEmulators()).finally(() => process.exit(130)),
    );
  }
  const stopEmulators = await startup;
  try {
    await task();
  } finally {
    devServer.close().closeAllConnections();
    await Promise.all([stopEmulators(), functionsBuild.dispose()]);
  }
}
