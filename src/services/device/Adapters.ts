import type { ComponentType } from 'react';
import type { Observable } from '../ObservableValue';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import type { LocalFile } from './LocalFile';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';

export interface FileContent {
  name: string;
  contentType: string;
  content: string;
  encoding: 'base64' | 'utf8';
}

export interface FileStore {
  readBase64(file: LocalFile): Promise<string>;
  /** Writes a file that the system may delete later, such as a generated PDF. */
  writeTemporaryFile(file: FileContent): Promise<LocalFile>;
  /** Copies `file` to storage that survives a restart, and returns the copy's URI. */
  retainFile(file: LocalFile, key: string): Promise<string>;
  /** Returns the current URI or null. Persist the key, since an iOS update changes the URI. */
  findRetainedFile(key: string): Promise<string | null>;
  removeRetainedFile(key: string): Promise<void>;
  /** Removes every temporary and retained file. */
  clear(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

/** `picked` with no files means that the user cancelled. */
export type PhotoPickerResult = { status: 'picked'; files: LocalFile[] } | { status: 'denied' };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(type: 'csv' | 'pdf'): Promise<LocalFile | null>;
}

export interface ShareSheet {
  shareFile(file: LocalFile): Promise<'shared' | 'cancelled'>;
  shareText(text: string): Promise<'shared' | 'cancelled'>;
}

export interface SystemLinks {
  /** Opens a `tel:`, `sms:`, `mailto:` or `https:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface PdfViewProps {
  uri: string;
  onLoad: () => void;
  onError: () => void;
}

/** Everything that depends on the device or a vendor. An entry point supplies all of it. */
export interface Adapters {
  storage: KeyValueStorage;
  isOnline: Observable<boolean>;
  mediaStore: MediaStore;
  pushService: PushService;
  fileStore: FileStore;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  systemLinks: SystemLinks;
  PdfView: ComponentType<PdfViewProps>;
}
