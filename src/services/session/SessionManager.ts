import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc, getDocFromServer, onSnapshot, terminate, type Firestore } from 'firebase/firestore';
import { userSchema, type User } from '../../domain/user';
import type { Backend } from '../backend';
import type { Adapters } from '../device/Adapters';
import { logError } from '../errors';
import { ObservableValue } from '../ObservableValue';
import { parseDocuments } from '../parseDocuments';
import { JsonStorage } from '../storage/JsonStorage';
import { SyncEngine } from '../sync/SyncEngine';
import type { Session } from './Session';
import { classifySignInError, type SignInError } from './signInError';

const SIGN_OUT_TASK_TIMEOUT_MS = 5_000;
const SIGNED_IN_USER_KEY = 'signedInUser';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; error: SignInError | null }
  | { status: 'signedIn'; session: Session };

function runSignOutTasks(session: Session): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, SIGN_OUT_TASK_TIMEOUT_MS);
    void Promise.allSettled([...session.signOutTasks].map(runTask => runTask())).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Opens and closes sessions: sign-in, restore after a restart, sign-out and deactivation. */
export class SessionManager {
  readonly state = new ObservableValue<SessionState>({ status: 'restoring' });
  private readonly storage: JsonStorage;
  private session: Session | null = null;
  private readonly accountSubscriptions: (() => void)[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly adapters: Pick<Adapters, 'storage' | 'isOnline' | 'fileStore'>,
  ) {
    this.storage = new JsonStorage(adapters.storage);
  }

  /** Opens the stored user's session without waiting for Auth, whose start-up needs the network. */
  async restore(): Promise<void> {
    try {
      const user = await this.storage.read(SIGNED_IN_USER_KEY, userSchema);
      if (user) await this.openSession(user, this.backend.createFirestore());
      else this.setSignedOut(null);
    } catch (error) {
      logError('Restoring the session', error);
      this.setSignedOut('unknown');
    }
  }

  async signIn(email: string, password: string): Promise<void> {
    if (!this.adapters.isOnline.getValue()) return this.setSignedOut('offline');
    this.setSignedOut(null);
    const firestore = this.backend.createFirestore();
    let signInError: SignInError = 'inactive';
    try {
      const credential = await signInWithEmailAndPassword(this.backend.auth, email, password);
      const document = await getDocFromServer(doc(firestore, 'users', credential.user.uid));
      const [user] = parseDocuments(userSchema, [document]);
      if (user?.active) {
        await this.storage.write({ [SIGNED_IN_USER_KEY]: user });
        return await this.openSession(user, firestore);
      }
    } catch (error) {
      signInError = classifySignInError(error);
    }
    await terminate(firestore);
    await signOut(this.backend.auth);
    this.setSignedOut(signInError);
  }

  /** Clears the user's data. An `expired` credential keeps unsent edits for the next sign-in. */
  async signOut(reason: 'inactive' | 'expired' | null = null): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.session = null;
    try {
      if (reason !== 'expired') await runSignOutTasks(session);
      // Unmounts the screens, so that none of them uses the terminated Firestore instance.
      this.state.setValue({ status: 'restoring' });
      await this.closeSession(session);
      await signOut(this.backend.auth);
      if (reason === 'expired') {
        await session.sync.clearCache();
      } else {
        // A response that arrives later must not store the user's data again.
        session.storage.close();
        await Promise.all([session.storage.clear(), this.adapters.fileStore.clear()]);
      }
      await this.storage.remove(SIGNED_IN_USER_KEY);
    } catch (error) {
      logError('Signing out', error);
    }
    this.setSignedOut(reason);
  }

  /** Releases connections and keeps the stored data, as when the process exits. */
  async dispose(): Promise<void> {
    const { session } = this;
    this.session = null;
    if (session) await this.closeSession(session);
  }

  private setSignedOut(error: SignInError | null): void {
    this.state.setValue({ status: 'signedOut', error });
  }

  private async openSession(user: User, firestore: Firestore): Promise<void> {
    const context = { firestore, userId: user.id, workgroupId: user.workgroupId };
    const storage = this.storage.createScope(`users/${user.id}`);
    const sync = new SyncEngine(context, storage, this.adapters.isOnline);
    await sync.hydrate();
    const session: Session = {
      ...context,
      initialUser: user,
      auth: this.backend.auth,
      functions: this.backend.functions,
      sync,
      storage,
      signOutTasks: new Set(),
    };
    this.session = session;
    this.state.setValue({ status: 'signedIn', session });

    this.accountSubscriptions.push(
      onAuthStateChanged(this.backend.auth, authUser => {
        if (this.session !== session) return;
        if (authUser?.uid === user.id) {
          sync.start();
          this.accountSubscriptions.push(this.subscribeToDeactivation(session));
        } else {
          void this.signOut('expired');
        }
      }),
    );
  }

  private subscribeToDeactivation({ firestore, userId, workgroupId }: Session): () => void {
    return onSnapshot(
      doc(firestore, 'users', userId),
      { includeMetadataChanges: true },
      document => {
        const hasAccess =
          document.get('active') === true && document.get('workgroupId') === workgroupId;
        if (!document.metadata.fromCache && !hasAccess) void this.signOut('inactive');
      },
      error => logError(`Subscribing to user ${userId}`, error),
    );
  }

  private async closeSession(session: Session): Promise<void> {
    this.accountSubscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    // The SDK's write queue outlives sign-out; only terminate() discards it.
    await Promise.all([session.sync.stop(), terminate(session.firestore)]);
  }
}
