import type { PushContent } from '../../domain/push';

export interface PushMessage extends PushContent {
  /** True when the user tapped the notification, and false when it has only arrived. */
  isOpened: boolean;
}

/** The phone's side of a push vendor. */
export interface PushService {
  /**
   * Asks for permission and returns this phone's token. When the user refuses, it rejects with an
   * error whose `code` is `permission-denied`.
   */
  register(): Promise<string>;
  /** Also reports the notification that launched the app. Returns an unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Stops showing pushes until the next `register`. It must take effect without a connection. */
  unregister(): Promise<void>;
}
