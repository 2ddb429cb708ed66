import type { PushService } from './PushService';

export const unavailablePushService: PushService = {
  register: () => Promise.reject(new Error('No PushService is configured; see docs/chat.md')),
  onMessage: () => () => undefined,
  unregister: () => Promise.resolve(),
};
