import { registerPushTokenContract, unregisterPushTokenContract } from '../domain/push';
import { callFunction } from './callFunction';
import type { PushService } from './device/PushService';
import { getErrorCode } from './errors';
import type { Session } from './session/Session';

export type PushPermission = 'granted' | 'denied' | 'unavailable';

export interface PushRegistration {
  permission: PushPermission;
  token: string | null;
}

export async function requestPushRegistration(pushService: PushService): Promise<PushRegistration> {
  try {
    return { permission: 'granted', token: await pushService.register() };
  } catch (error) {
    const isDenied = getErrorCode(error) === 'permission-denied';
    return { permission: isDenied ? 'denied' : 'unavailable', token: null };
  }
}

export async function savePushToken(session: Session, token: string): Promise<void> {
  await callFunction(session, registerPushTokenContract, { token });
}

export async function removePushToken(session: Session, token: string): Promise<void> {
  await callFunction(session, unregisterPushTokenContract, { token });
}
