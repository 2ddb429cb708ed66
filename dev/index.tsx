import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { nativeAdapters, nativeAuthPersistence } from '../src/services/device/nativeAdapters';
import { createEmulatorBackend } from './createEmulatorBackend';
import { createFakeMediaStore } from './fakes/createFakeMediaStore';
import { createFakePushService } from './fakes/createFakePushService';

const backend = createEmulatorBackend(nativeAuthPersistence);
const adapters = {
  ...nativeAdapters,
  mediaStore: createFakeMediaStore(nativeAdapters.fileStore),
  pushService: createFakePushService('phone'),
};

AppRegistry.registerComponent(appName, () => () => <App backend={backend} adapters={adapters} />);
