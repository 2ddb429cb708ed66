import { useEffect, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext';
import { useSession, useSessionManager } from '../context/SessionContext';
import { logError } from '../services/errors';
import {
  removePushToken,
  requestPushRegistration,
  savePushToken,
  type PushPermission,
  type PushRegistration,
} from '../services/pushTokens';
import { useIsForeground } from './useIsForeground';
import { useObservable } from './useObservable';

/** Keeps `token` in the user's `pushTokens` until sign-out. */
function useStoredToken(token: string | null): void {
  const session = useSession();
  const isConnected = useObservable(session.sync.connectionStatus) === 'connected';

  useEffect(() => {
    if (!token || !isConnected) return;
    let isCancelled = false;
    const user = session.sync.store.getRecords('users').get(session.userId);
    const saveRequest = user?.pushTokens.includes(token)
      ? Promise.resolve()
      : savePushToken(session, token).catch(error => {
          if (!isCancelled) logError('Saving the push token', error);
        });
    const removeToken = () => saveRequest.then(() => removePushToken(session, token));
    session.signOutTasks.add(removeToken);
    return () => {
      isCancelled = true;
      session.signOutTasks.delete(removeToken);
    };
  }, [session, token, isConnected]);
}

/** Registers this phone for the user's pushes, and unregisters it at sign-out. */
export function usePushRegistration(): PushPermission {
  const { pushService } = useAdapters();
  const sessionState = useSessionManager().state;
  const isForeground = useIsForeground();
  const [registration, setRegistration] = useState<PushRegistration>({
    permission: 'unavailable',
    token: null,
  });
  useStoredToken(registration.token);

  // The permission or the token may have changed while the app was in the background.
  useEffect(() => {
    if (isForeground) void requestPushRegistration(pushService).then(setRegistration);
  }, [pushService, isForeground]);

  // Unlike a sign-out task, this also runs when the credential has expired.
  useEffect(
    () =>
      sessionState.subscribe(() => {
        if (sessionState.getValue().status === 'signedIn') return;
        pushService.unregister().catch(error => logError('Unregistering from push', error));
      }),
    [sessionState, pushService],
  );

  return registration.permission;
}
