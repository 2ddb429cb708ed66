import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { ObservableValue, type Observable } from '../ObservableValue';

/** Unknown reachability counts as online. */
export function observeConnectivity(): Observable<boolean> {
  // By default NetInfo polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = new ObservableValue(true);
  NetInfo.addEventListener(state => isOnline.setValue(state.isConnected !== false));
  // iOS sends no event for a change that happened while the app was in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });
  return isOnline;
}
