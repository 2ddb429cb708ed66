// Gives the Firebase SDK a cryptographic source for document ids, which media paths include.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import firebaseOptions from './firebase.app.json';
import { App } from './src/App';
import { createBackend } from './src/services/backend';
import { createSignedUrlMediaStore } from './src/services/device/createSignedUrlMediaStore';
import { nativeAdapters, nativeAuthPersistence } from './src/services/device/nativeAdapters';
import { unavailablePushService } from './src/services/device/unavailablePushService';

const backend = createBackend(firebaseOptions, nativeAuthPersistence);
const adapters = {
  ...nativeAdapters,
  mediaStore: createSignedUrlMediaStore(backend),
  pushService: unavailablePushService,
};

AppRegistry.registerComponent(appName, () => () => createElement(App, { backend, adapters }));
