import { z } from 'zod';
import type { CallableContract } from './callable';

export const MAX_MEDIA_SIZE_BYTES = 20 * 1024 * 1024;

/** `boats/{boatId}` holds photos, `chat/{userId}` a sender's attachments, `logo` the company logo. */
type MediaDirectory = `boats/${string}` | `chat/${string}` | 'logo';

/** A file id has at least the 20 characters of a Firestore id. No segment can hold `..` or `?`. */
const MEDIA_PATH_PATTERN =
  /^workgroups\/([\w-]{1,200})\/(logo|(?:boats|chat)\/[\w-]{1,200})\/[\w-]{20,64}\.(jpg|png|pdf)$/;

/** `fileId` must be random (`sync.createId()`), because anyone who has the URL can read the file. */
export function createMediaPath(
  workgroupId: string,
  directory: MediaDirectory,
  fileId: string,
  extension: 'jpg' | 'png' | 'pdf',
): string {
  return `workgroups/${workgroupId}/${directory}/${fileId}.${extension}`;
}

/** The inverse of `createMediaPath`. Returns null for any other path. */
export function parseMediaPath(path: string) {
  const [, workgroupId, directory, extension] = MEDIA_PATH_PATTERN.exec(path) ?? [];
  return workgroupId && directory && extension ? { workgroupId, directory, extension } : null;
}

/** Returns the part of `url` after `baseUrl`, or null. An empty `baseUrl` matches no URL. */
export function findMediaPath(url: string, baseUrl: string): string | null {
  return baseUrl !== '' && url.startsWith(`${baseUrl}/`) ? url.slice(baseUrl.length + 1) : null;
}

/** Clients write URLs, so the server checks each one with this before it reads or removes it. */
export function isMediaUrl(
  url: string,
  baseUrl: string,
  workgroupId: string,
  directory: MediaDirectory,
): boolean {
  const file = parseMediaPath(findMediaPath(url, baseUrl) ?? '');
  return file?.workgroupId === workgroupId && file.directory === directory;
}

export const signMediaUploadContract = {
  name: 'signMediaUpload',
  requiredRole: 'member',
  request: z.object({
    path: z.string().max(500),
    contentType: z.string().max(100),
    sizeBytes: z.int().positive().max(MAX_MEDIA_SIZE_BYTES),
  }),
  response: z.object({ signedUrl: z.string(), url: z.string() }),
} satisfies CallableContract;

export const signMediaRemovalContract = {
  name: 'signMediaRemoval',
  requiredRole: 'member',
  request: z.object({ url: z.string().max(2_000) }),
  response: z.object({ signedUrl: z.string() }),
} satisfies CallableContract;

export function getMediaExtension(contentType: string): 'jpg' | 'png' | 'pdf' {
  if (contentType === 'application/pdf') return 'pdf';
  return contentType === 'image/png' ? 'png' : 'jpg';
}
