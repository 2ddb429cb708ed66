import type { PushMessage, PushService } from '../../src/services/device/PushService';
import { dequeuePushes } from './pushRelay';

const POLL_INTERVAL_MS = 500;

interface FakePushService extends PushService {
  /** The user's answer to the permission dialog. */
  isPermissionGranted: boolean;
  /** Every push that this phone has shown. */
  readonly receivedMessages: PushMessage[];
  emitMessage: (message: PushMessage) => void;
}

/** Delivers what the functions sent to the fixed token that `deviceName` determines. */
export function createFakePushService(deviceName: string): FakePushService {
  const token = `fake-token-${deviceName}`;
  const handlers = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  async function pollRelay() {
    // The development server may be restarting; the next poll tries again.
    const messages = await dequeuePushes(token).catch(() => []);
    messages.forEach(service.emitMessage);
  }

  const service: FakePushService = {
    isPermissionGranted: true,
    receivedMessages: [],

    async register() {
      if (!service.isPermissionGranted) {
        throw Object.assign(new Error('isPermissionGranted is false'), {
          code: 'permission-denied',
        });
      }
      // Discards what was sent while this phone was not registered.
      if (!isRegistered) await dequeuePushes(token);
      isRegistered = true;
      return token;
    },

    unregister() {
      isRegistered = false;
      return Promise.resolve();
    },

    onMessage(handler) {
      handlers.add(handler);
      const timer = setInterval(() => void pollRelay(), POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },

    emitMessage(message) {
      if (!isRegistered) return;
      service.receivedMessages.push(message);
      handlers.forEach(handler => handler(message));
    },
  };
  return service;
}
