export const MAX_MEDIA_SIZE_BYTES = 20 * 1024 * 1024;

/** `boats/{boatId}` holds photos, `chat/{userId}` a sender's attachments, `logo` the company logo. */
type MediaDirectory = `boats/${string}` | `chat/${string}` | 'logo';

/** `fileId` must be random (`sync.createId()`), because anyone who has the URL can read the file. */
export function createMediaPath(
  workgroupId: string,
  directory: MediaDirectory,
  fileId: string,
  extension: 'jpg' | 'png' | 'pdf',
): string {
  return `workgroups/${workgroupId}/${directory}/${fileId}.${extension}`;
}
