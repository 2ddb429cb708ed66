import { setTimeout as delay } from 'node:timers/promises';
import { createRandom } from '../../dev/createRandom';
import { waitForTriggers } from '../../dev/triggers';
import { createAdmin, createMember } from '../support/factories';
import { waitUntilSynced } from '../support/TestDevice';
import { applyRandomEdit } from './applyRandomEdit';
import { findViolations } from './findViolations';
import { redeliverLostDeletions } from './redeliverLostDeletions';
import { InjectedStorageError, SimulatedClient } from './SimulatedClient';

const STORAGE_FAILURE_PERCENT = 3;
const RESTART_PERCENT = 2;
const DISCONNECT_PERCENT = 2;
const RECONNECT_PERCENT = 15;
/** Comparable to a commit's duration, so that faults interrupt commits at every stage. */
const MAX_STEP_DELAY_MS = 40;
const MAX_BACKLOG_SIZE = 10;

/** Otherwise edits outpace the emulator, and most are sent after the last fault. */
async function waitForBacklog(client: SimulatedClient): Promise<void> {
  const countUnsentMutations = () =>
    client.listQueuedMutations().filter(({ status }) => status !== 'rejected').length;
  while (client.device.isOnline.getValue() && countUnsentMutations() > MAX_BACKLOG_SIZE) {
    client.device.getSession().sync.retryFailedMutations();
    await delay(MAX_STEP_DELAY_MS);
  }
}

async function synchronizeClient({ device, storage }: SimulatedClient): Promise<void> {
  storage.failurePercent = 0;
  device.isOnline.setValue(true);
  device.getSession().sync.reconnect();
  await waitUntilSynced(device.getSession());
}

/** Drives three clients through random edits and faults. The seed fixes the choices, not the timing. */
export async function runSimulation(seed: number, operationCount: number) {
  const random = createRandom(seed);
  const admin = await createAdmin();
  const users = [admin, await createMember(admin), await createMember(admin)];
  const clients = users.map(
    (user, index) => new SimulatedClient(user, createRandom(seed + index + 1)),
  );
  const counts = { restartCount: 0, disconnectCount: 0, failedSaveCount: 0, lostEventCount: 0 };

  for (const { device, user, storage } of clients) {
    await device.signIn(user);
    storage.failurePercent = STORAGE_FAILURE_PERCENT;
  }

  for (let index = 0; index < operationCount; index += 1) {
    const client = random.pickElement(clients);
    await waitForBacklog(client);
    try {
      await applyRandomEdit(client.device.getSession(), random, `Edit ${index}`);
      client.recordSavedMutations();
    } catch (error) {
      if (!(error instanceof InjectedStorageError)) throw error;
      counts.failedSaveCount += 1;
    }
    await delay(random.nextInteger(0, MAX_STEP_DELAY_MS));

    if (random.nextInteger(1, 100) <= RECONNECT_PERCENT) client.device.isOnline.setValue(true);
    if (random.nextInteger(1, 100) <= DISCONNECT_PERCENT) {
      client.device.isOnline.setValue(false);
      counts.disconnectCount += 1;
    }
    if (random.nextInteger(1, 100) <= RESTART_PERCENT) {
      await client.crashAndRestart();
      counts.restartCount += 1;
    }
  }

  await Promise.all(clients.map(synchronizeClient));
  await waitForTriggers();
  for (const client of clients) counts.lostEventCount += await redeliverLostDeletions(client);
  await waitForTriggers();
  await Promise.all(clients.map(synchronizeClient));

  const result = {
    ...counts,
    savedEditCount: clients.reduce((sum, client) => sum + client.savedMutations.size, 0),
    refusedEditCount: clients.flatMap(client => client.listQueuedMutations()).length,
    storageErrorCount: clients.reduce((sum, client) => sum + client.storage.failureCount, 0),
    violations: (await Promise.all(clients.map(findViolations))).flat(),
  };
  await Promise.all(clients.map(client => client.device.dispose()));
  return result;
}
