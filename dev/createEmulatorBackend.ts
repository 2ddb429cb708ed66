import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createBackend, type Backend } from '../src/services/backend';
import { HOST, PORTS, PROJECT_ID } from './config';

export function createEmulatorBackend(persistence: Persistence, appName?: string): Backend {
  const backend = createBackend(
    { projectId: PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(backend.auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, HOST, PORTS.functions);
  return {
    ...backend,
    createFirestore() {
      const firestore = backend.createFirestore();
      connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
      return firestore;
    },
  };
}
