import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Adapters } from '../../src/services/device/Adapters';
import type { LocalFile } from '../../src/services/device/LocalFile';
import { ObservableValue } from '../../src/services/ObservableValue';
import { createFakeMediaStore } from '../fakes/createFakeMediaStore';
import { createFakePushService } from '../fakes/createFakePushService';
import { browserFileStore, toLocalFile } from './browserFileStore';
import { BrowserPdfView } from './BrowserPdfView';

/** Each browser tab is one phone, with its own sign-in and storage that survive a reload. */
const deviceName = sessionStorage.getItem('deviceName') ?? crypto.randomUUID();
sessionStorage.setItem('deviceName', deviceName);

// The emulators are on loopback, so navigator.onLine is irrelevant. A reload keeps the last event.
const isOnline = new ObservableValue(sessionStorage.getItem('isOnline') !== 'false');
isOnline.subscribe(() => sessionStorage.setItem('isOnline', String(isOnline.getValue())));
addEventListener('online', () => isOnline.setValue(true));
addEventListener('offline', () => isOnline.setValue(false));

function pickFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? [], toLocalFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function clickLink(attributes: Partial<HTMLAnchorElement>): Promise<void> {
  Object.assign(document.createElement('a'), attributes).click();
  return Promise.resolve();
}

export const browserAdapters: Adapters = {
  storage: createAsyncStorage(`keelson-${deviceName}`),
  isOnline,
  fileStore: browserFileStore,
  mediaStore: createFakeMediaStore(browserFileStore),
  pushService: createFakePushService(deviceName),
  photoPicker: {
    pickPhotos: async (_source, maxCount) => ({
      status: 'picked',
      files: await pickFiles('image/jpeg,image/png', maxCount > 1),
    }),
  },
  documentPicker: {
    pickDocument: async type => (await pickFiles(type === 'pdf' ? '.pdf' : '', false))[0] ?? null,
  },
  shareSheet: {
    shareFile: file => clickLink({ href: file.uri, download: file.name }).then(() => 'shared'),
    shareText: text => navigator.clipboard.writeText(text).then(() => 'shared'),
  },
  systemLinks: {
    openUrl: url => clickLink({ href: url, target: '_blank' }),
    openAppSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
  },
  PdfView: BrowserPdfView,
};
