import '../emulatorEnvironment';
import { runMain } from '../../scripts/runMain';
import { DEV_SERVER_URL, PREVIEW_URL } from '../config';
import { ACCOUNTS, TEST_PASSWORD } from '../seed/accounts';
import { seedDatabase } from '../seed/seedDatabase';
import { startLivePreview } from './previewServers';
import { runWithBackend } from './runWithBackend';

runMain(async () => {
  console.log('Starting the emulators…');
  await runWithBackend(async () => {
    await Promise.all([seedDatabase(), startLivePreview()]);
    console.log(
      `\nKeelson is running at ${PREVIEW_URL}\n\nTest logins (password: ${TEST_PASSWORD})`,
    );
    for (const { email, description } of Object.values(ACCOUNTS))
      console.log(`  ${email.padEnd(30)} ${description}`);
    console.log(
      `\nSample website: ${DEV_SERVER_URL}/site\nFake portal:    ${DEV_SERVER_URL}/portal`,
    );
    console.log('\nPress Ctrl-C to stop.');
    // Only a signal ends the process.
    await new Promise(() => undefined);
  });
});
