import NetInfo from '@react-native-community/netinfo';
import { ObservableValue, type Observable } from '../ObservableValue';

/** Unknown reachability counts as online. */
export function observeConnectivity(): Observable<boolean> {
  // By default NetInfo polls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = new ObservableValue(true);
  NetInfo.addEventListener(state => isOnline.setValue(state.isConnected !== false));
  return isOnline;
}
