import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../context/SessionContext';

/** The system closes a suspended app's connections without a connectivity event. */
export function useForegroundReconnect(): void {
  const { sync } = useSession();
  useEffect(() => {
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && previousState === 'background') sync.reconnect();
      if (state !== 'inactive') previousState = state;
    });
    return () => subscription.remove();
  }, [sync]);
}
