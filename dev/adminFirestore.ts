import './emulatorEnvironment';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from './config';

// Without serviceAccountId, the Admin SDK would ask the metadata address for one.
initializeApp({ projectId: PROJECT_ID, serviceAccountId: `emulator@${PROJECT_ID}.invalid` });

/** The default Admin app's Firestore, connected to the emulator. */
export const adminFirestore = getFirestore();
