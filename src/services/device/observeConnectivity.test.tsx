import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { observeConnectivity } from './observeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('reads the network state again when the app returns to the foreground', () => {
  observeConnectivity();
  const [, notifyAppState] = jest.mocked(AppState).addEventListener.mock.lastCall ?? [];

  notifyAppState?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
