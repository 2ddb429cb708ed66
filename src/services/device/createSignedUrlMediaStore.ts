import type { Backend } from '../backend';
import type { MediaStore } from './MediaStore';

export function createSignedUrlMediaStore(backend: Backend): MediaStore {
  const error = new Error(`No media bucket is configured for ${backend.functions.app.name}`);
  return { upload: () => Promise.reject(error), remove: () => Promise.reject(error) };
}
