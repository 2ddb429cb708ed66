import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Linking } from 'react-native';
import type { Adapters } from './Adapters';
import { nativeDocumentPicker } from './nativeDocumentPicker';
import { nativeFileStore } from './nativeFileStore';
import { NativePdfView } from './NativePdfView';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeShareSheet } from './nativeShareSheet';
import { observeConnectivity } from './observeConnectivity';

export const nativeAuthPersistence = getReactNativePersistence(createAsyncStorage('auth'));

/** The adapters that the phone itself provides, in release and debug builds alike. */
export const nativeAdapters: Omit<Adapters, 'mediaStore' | 'pushService'> = {
  storage: createAsyncStorage('keelson'),
  isOnline: observeConnectivity(),
  fileStore: nativeFileStore,
  photoPicker: nativePhotoPicker,
  documentPicker: nativeDocumentPicker,
  shareSheet: nativeShareSheet,
  systemLinks: {
    openUrl: url => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
  },
  PdfView: NativePdfView,
};
