import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../domain/callable';

export interface Backend {
  auth: Auth;
  functions: Functions;
  /** Called once a session, because sign-out terminates the previous instance. */
  createFirestore: () => Firestore;
}

export function createBackend(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): Backend {
  if (!options.apiKey || !options.projectId) {
    throw new Error('apiKey and projectId must be set in firebase.app.json');
  }
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    createFirestore: () => getFirestore(app),
  };
}
