import { deleteApp, onLog } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { createEmulatorBackend } from '../../dev/createEmulatorBackend';
import { createFakeMediaStore } from '../../dev/fakes/createFakeMediaStore';
import { createFakePushService } from '../../dev/fakes/createFakePushService';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import type { Adapters, PhotoPickerResult } from '../../src/services/device/Adapters';
import type { LocalFile } from '../../src/services/device/LocalFile';
import { ObservableValue, type Observable } from '../../src/services/ObservableValue';
import type { Session } from '../../src/services/session/Session';
import { SessionManager } from '../../src/services/session/SessionManager';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryStorage } from './MemoryStorage';

/** Resolves as soon as `isSatisfied` returns true, which is checked on each change of `source`. */
export function waitForChange(
  source: Pick<Observable<unknown>, 'subscribe'>,
  isSatisfied: () => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = source.subscribe(checkCondition);
    function checkCondition() {
      if (!isSatisfied()) return;
      unsubscribe();
      resolve();
    }
    checkCondition();
  });
}

/** Resolves when the session's listeners have caught up and no mutation is pending. */
export async function waitUntilSynced({ sync }: Session): Promise<void> {
  const { connectionStatus, queue } = sync;
  await waitForChange(connectionStatus, () => connectionStatus.getValue() === 'connected');
  await waitForChange(queue.mutations, () =>
    queue.mutations.getValue().every(({ status }) => status !== 'pending'),
  );
}

const activeDevices = new Set<TestDevice>();

// Under load the emulator can interleave two messages on one gRPC stream. The SDK reads that as a
// quota error and waits a minute before it reconnects, so the streams are restarted at once.
onLog(({ message }) => {
  if (message.includes('Using maximum backoff'))
    activeDevices.forEach(device => device.restartStreams());
});

/** One phone, with fake adapters and a real connection to the emulators. */
export class TestDevice {
  readonly name = randomUUID();
  readonly backend = createEmulatorBackend(inMemoryPersistence, this.name);
  readonly fileStore = new MemoryFileStore();
  readonly isOnline = new ObservableValue(true);
  readonly pushService = createFakePushService(this.name);

  // A test sets what the system dialogs return, and reads what the app handed to the system.
  photoPickerResult: PhotoPickerResult = { status: 'picked', files: [] };
  pickedDocument: LocalFile | null = null;
  shareResult: 'shared' | 'cancelled' = 'shared';
  readonly sharedFiles: LocalFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly openedUrls: string[] = [];

  readonly adapters: Adapters;
  /** Runs the app's services with no screens. */
  sessionManager: SessionManager;

  constructor(readonly storage = new MemoryStorage()) {
    activeDevices.add(this);
    this.adapters = {
      storage: this.storage,
      isOnline: this.isOnline,
      fileStore: this.fileStore,
      mediaStore: createFakeMediaStore(this.fileStore),
      pushService: this.pushService,
      photoPicker: { pickPhotos: () => Promise.resolve(this.photoPickerResult) },
      documentPicker: { pickDocument: () => Promise.resolve(this.pickedDocument) },
      shareSheet: {
        shareFile: file => recordCall(this.sharedFiles, file, this.shareResult),
        shareText: text => recordCall(this.sharedTexts, text, this.shareResult),
      },
      systemLinks: {
        openUrl: url => recordCall(this.openedUrls, url, undefined),
        openAppSettings: () => recordCall(this.openedUrls, 'app-settings:', undefined),
      },
      PdfView: props => createElement('PdfView', { testID: 'pdf-view', ...props }),
    };
    this.sessionManager = new SessionManager(this.backend, this.adapters);
  }

  /** Signs in with no screens, and waits for the first sync. */
  async signIn({ email }: { email: string }): Promise<Session> {
    await this.sessionManager.signIn(email, TEST_PASSWORD);
    const session = this.getSession();
    await waitUntilSynced(session);
    return session;
  }

  /** Discards everything in memory except the Auth state, and restores the session from storage. */
  async restart(): Promise<Session> {
    await this.sessionManager.dispose();
    this.sessionManager = new SessionManager(this.backend, this.adapters);
    await this.sessionManager.restore();
    return this.getSession();
  }

  getSession(): Session {
    const state = this.sessionManager.state.getValue();
    if (state.status !== 'signedIn')
      throw new Error(`expected status signedIn, received ${JSON.stringify(state)}`);
    return state.session;
  }

  restartStreams(): void {
    if (!this.isOnline.getValue()) return;
    this.isOnline.setValue(false);
    this.isOnline.setValue(true);
  }

  async dispose(): Promise<void> {
    activeDevices.delete(this);
    await this.sessionManager.dispose();
    await deleteApp(this.backend.auth.app);
  }
}

function recordCall<Argument, Result>(
  calls: Argument[],
  argument: Argument,
  result: Result,
): Promise<Result> {
  calls.push(argument);
  return Promise.resolve(result);
}
