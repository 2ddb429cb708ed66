import type { FileStore } from '../../src/services/device/Adapters';
import type { MediaStore } from '../../src/services/device/MediaStore';
import { MEDIA_URL } from '../config';

async function sendMediaRequest(
  method: 'PUT' | 'DELETE',
  url: string,
  body?: string,
): Promise<void> {
  if (!url.startsWith(`${MEDIA_URL}/`))
    throw new Error(`url must start with ${MEDIA_URL}, received ${url}`);
  const response = await fetch(url, { method, body });
  if (!response.ok) throw new Error(`${method} ${url} returned status ${response.status}`);
}

/** Stores a file through the development server, and returns its URL. */
export async function uploadFakeMedia(path: string, contentBase64: string): Promise<string> {
  const url = `${MEDIA_URL}/${path}`;
  await sendMediaRequest('PUT', url, contentBase64);
  return url;
}

/** Keeps files in the development server's local directory. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return {
    upload: async (file, path) => uploadFakeMedia(path, await fileStore.readBase64(file)),
    remove: url => sendMediaRequest('DELETE', url),
  };
}
