import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { User } from '../../domain/user';
import type { JsonStorage } from '../storage/JsonStorage';
import type { SyncEngine } from '../sync/SyncEngine';

/** Everything that belongs to one signed-in user. Each service function takes it first. */
export interface Session {
  userId: string;
  workgroupId: string;
  /** The profile at sign-in; the `users` collection holds the current one once it has loaded. */
  initialUser: User;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  sync: SyncEngine;
  /** This user's storage scope. Sign-out clears it. */
  storage: JsonStorage;
  /** Run at sign-out while the user is still authenticated, within SIGN_OUT_TASK_TIMEOUT_MS. */
  signOutTasks: Set<() => Promise<void>>;
}
