import '../emulatorEnvironment';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runMain } from '../../scripts/runMain';
import { findMissingIndexes } from './findMissingIndexes';
import { findChromium } from './prerequisites';
import { runWithProductionPreview } from './previewServers';

runMain(async () => {
  findChromium();
  await runWithProductionPreview(async () => {
    const jest = spawn(
      process.execPath,
      [require.resolve('jest/bin/jest'), ...process.argv.slice(2)],
      { stdio: 'inherit', env: { ...process.env, NODE_ENV: 'test' } },
    );
    await once(jest, 'exit');
    const missingIndexes = await findMissingIndexes();
    missingIndexes.forEach(index => console.error(`firestore.indexes.json lacks ${index}`));
    process.exitCode = jest.exitCode === 0 && missingIndexes.length === 0 ? 0 : 1;
  });
});
