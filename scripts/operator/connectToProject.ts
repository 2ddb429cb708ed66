import { initializeApp } from 'firebase-admin/app';
import { emulators } from '../../firebase.dev.json';

/** By Firebase's convention, a project id that starts with `demo-` exists only in the emulators. */
export function connectToProject(projectId: string): void {
  // Credentials come from a key file, never from a cloud metadata address.
  process.env.METADATA_SERVER_DETECTION = 'none';
  if (projectId.startsWith('demo-')) {
    process.env.FIRESTORE_EMULATOR_HOST = `${emulators.firestore.host}:${emulators.firestore.port}`;
    process.env.FIREBASE_AUTH_EMULATOR_HOST = `${emulators.auth.host}:${emulators.auth.port}`;
    initializeApp({ projectId, serviceAccountId: `emulator@${projectId}.invalid` });
  } else if (process.env.GOOGLE_APPLICATION_CREDENTIALS) {
    initializeApp({ projectId });
  } else {
    throw new Error(`GOOGLE_APPLICATION_CREDENTIALS must name a key file for project ${projectId}`);
  }
}
