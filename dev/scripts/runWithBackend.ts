import { context } from 'esbuild';
import { rmSync } from 'node:fs';
import { createFunctionsBuildOptions } from '../../scripts/functionsBuild';
import { PORTS } from '../config';
import { DEV_DATA_DIRECTORY } from '../server/handleMediaRequest';
import { startDevServer } from '../server/startDevServer';
import { requireCommand, requireFreePort } from './prerequisites';
import { startEmulators } from './startEmulators';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs `task` while empty emulators and the development server are up. */
export async function runWithBackend(task: () => Promise<void>): Promise<void> {
  requireCommand(['firebase'], 'Install the Firebase CLI: npm install --global firebase-tools');
  requireCommand(['java'], 'Install Java, which the Firestore emulator needs.');
  for (const [name, port] of Object.entries(PORTS)) await requireFreePort(name, port);

  rmSync(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  const functionsBuild = await context(
    createFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await functionsBuild.rebuild();
  await functionsBuild.watch();
  const devServer = await startDevServer();

  const startup = startEmulators();
  const stopAndExit = () =>
    void startup.then(stopEmulators => stopEmulators()).finally(() => process.exit(130));
  STOP_SIGNALS.forEach(signal => process.on(signal, stopAndExit));
  const stopEmulators = await startup;
  try {
    await task();
  } finally {
    devServer.close().closeAllConnections();
    await Promise.all([stopEmulators(), functionsBuild.dispose()]);
    STOP_SIGNALS.forEach(signal => process.off(signal, stopAndExit));
  }
}
