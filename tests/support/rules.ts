import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
} from 'firebase/firestore/lite';
import { HOST, PORTS, PROJECT_ID } from '../../dev/config';
import { getErrorCode } from '../../src/services/errors';
import { registerCleanup } from './cleanup';
import { createTestId, type TestUser } from './factories';

// The SDK logs every refused write, and these tests expect refusals.
setLogLevel('silent');

/** Returns a bare client that the rules see as `user`, or as signed out when `user` is null. */
export function connectAs(user: TestUser | null): Firestore {
  const app = initializeApp({ projectId: PROJECT_ID }, createTestId());
  const firestore = getFirestore(app);
  connectFirestoreEmulator(
    firestore,
    HOST,
    PORTS.firestore,
    user ? { mockUserToken: { sub: user.id } } : {},
  );
  registerCleanup(() => deleteApp(app));
  return firestore;
}

/** Resolves to whether the rules allowed `operation`. Any other failure is rethrown. */
export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return false;
    throw error;
  }
}

/** Attempts to create a document with a new id in `user`'s workgroup. */
export function canCreate(
  user: TestUser,
  collectionPath: string,
  fields: object,
): Promise<boolean> {
  const reference = doc(connectAs(user), collectionPath, createTestId());
  return isAllowed(
    setDoc(reference, { workgroupId: user.workgroupId, updatedAt: serverTimestamp(), ...fields }),
  );
}

export function canUpdate(user: TestUser, documentPath: string, fields: object): Promise<boolean> {
  return isAllowed(
    updateDoc(doc(connectAs(user), documentPath), { updatedAt: serverTimestamp(), ...fields }),
  );
}
