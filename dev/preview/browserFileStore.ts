import type { FileStore } from '../../src/services/device/Adapters';
import type { LocalFile } from '../../src/services/device/LocalFile';

const CACHE_NAME = 'retained-files';

export function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    contentType: file.type,
    sizeBytes: file.size,
  };
}

export const browserFileStore: FileStore = {
  async readBase64(file) {
    const bytes = new Uint8Array(await (await fetch(file.uri)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },

  writeTemporaryFile({ name, contentType, content, encoding }) {
    const data =
      encoding === 'utf8'
        ? content
        : Uint8Array.from(atob(content), character => character.charCodeAt(0));
    return Promise.resolve(toLocalFile(new File([data], name, { type: contentType })));
  },

  async retainFile(file, key) {
    await (await caches.open(CACHE_NAME)).put(key, await fetch(file.uri));
    return file.uri;
  },

  async findRetainedFile(key) {
    const response = await (await caches.open(CACHE_NAME)).match(key);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async removeRetainedFile(key) {
    await (await caches.open(CACHE_NAME)).delete(key);
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
