import { signMediaRemovalContract, signMediaUploadContract } from '../../domain/media';
import type { Backend } from '../backend';
import { callFunction } from '../callFunction';
import type { MediaStore } from './MediaStore';

/** React Native's fetch has no timeout on Android, so a stalled transfer would never end. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;

async function sendSignedRequest(signedUrl: string, request: RequestInit): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TRANSFER_TIMEOUT_MS);
  try {
    const { ok, status } = await fetch(signedUrl, { ...request, signal: controller.signal });
    if (!ok) throw new Error(`${request.method} to the media bucket returned status ${status}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Transfers files directly to an S3-protocol bucket, with URLs that a function signs. */
export function createSignedUrlMediaStore(backend: Backend): MediaStore {
  return {
    async upload({ uri, contentType }, path) {
      const body = await (await fetch(uri)).blob();
      // The signature covers the exact size, which a picker does not always report.
      const request = { path, contentType, sizeBytes: body.size };
      const { signedUrl, url } = await callFunction(backend, signMediaUploadContract, request);
      const headers = { 'Content-Type': contentType };
      await sendSignedRequest(signedUrl, { method: 'PUT', headers, body });
      return url;
    },

    async remove(url) {
      const { signedUrl } = await callFunction(backend, signMediaRemovalContract, { url });
      await sendSignedRequest(signedUrl, { method: 'DELETE' });
    },
  };
}
