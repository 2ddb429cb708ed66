import type { LocalFile } from './LocalFile';

export interface MediaStore {
  /** Returns the URL from which every device can read the file. See `createMediaPath`. */
  upload(file: LocalFile, path: string): Promise<string>;
  remove(url: string): Promise<void>;
}
