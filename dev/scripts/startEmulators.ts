import '../emulatorEnvironment';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { getErrorCode } from '../../src/services/errors';
import { FUNCTIONS_URL, PORTS, PROJECT_ID } from '../config';

const LOG_PATH = 'emulators.log';
const STARTUP_TIMEOUT_MS = 240_000;

/** The emulators also start when the functions fail to load, so readiness is a real call. */
async function areFunctionsReady(): Promise<boolean> {
  const response = await fetch(`${FUNCTIONS_URL}/checkReadiness`).catch(() => null);
  return response?.ok === true;
}

/** The CLI can leave a functions process behind. Its children share its process group. */
function terminateProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId);
  } catch (error) {
    if (getErrorCode(error) !== 'ESRCH') throw error;
  }
}

/** Starts the Auth, Firestore and Functions emulators. Returns a function that stops them. */
export async function startEmulators(): Promise<() => Promise<void>> {
  const logDescriptor = openSync(LOG_PATH, 'w');
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      // Runs all functions in one process. The default is a cold-started process per function.
      `--inspect-functions=${PORTS.functionsInspector}`,
    ],
    // Detached, it gets one SIGINT from this process only; a second one would orphan Java.
    {
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
    },
  );
  const exitPromise = once(child, 'exit');
  const interruptChild = () => child.killed || child.kill('SIGINT');
  process.once('exit', interruptChild);

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await areFunctionsReady())) {
    if (child.exitCode !== null || Date.now() > deadline)
      throw new Error(`The Firebase emulators did not start. See ${LOG_PATH}.`);
    await delay(300);
  }

  return async () => {
    interruptChild();
    await exitPromise;
    if (child.pid) terminateProcessGroup(child.pid);
  };
}
