import type { PushService } from '../../src/services/device/PushService';

/** `deviceName` determines the fixed token. */
export function createFakePushService(deviceName: string): PushService {
  return {
    register: () => Promise.resolve(`fake-token-${deviceName}`),
    onMessage: () => () => undefined,
  };
}
