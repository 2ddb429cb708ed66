import { HttpsError } from 'firebase-functions/https';
import { findMediaPath, parseMediaPath } from '../../../src/domain/media';
import type { User } from '../../../src/domain/user';
import { requireRecord } from '../shared/records';
import type { MediaBucket, MediaUpload } from './MediaBucket';

const IMAGE_CONTENT_TYPES: Record<string, string> = { jpg: 'image/jpeg', png: 'image/png' };
const CHAT_CONTENT_TYPES: Record<string, string> = {
  ...IMAGE_CONTENT_TYPES,
  pdf: 'application/pdf',
};

/** Throws unless `caller` may write `path`. Returns the parts of the path. */
function authorizePath(caller: User, path: string) {
  const file = parseMediaPath(path);
  if (!file) throw new HttpsError('invalid-argument', `path ${path} is not a media path`);

  const [directoryKind, recordId = null] = file.directory.split('/');
  const isRefused =
    file.workgroupId !== caller.workgroupId ||
    (directoryKind === 'chat' && recordId !== caller.id) ||
    (directoryKind === 'logo' && caller.role !== 'admin');
  if (isRefused)
    throw new HttpsError('permission-denied', `user ${caller.id} cannot write ${path}`);
  return { directoryKind, recordId, extension: file.extension };
}

export async function signMediaUpload(bucket: MediaBucket, caller: User, upload: MediaUpload) {
  const { path, contentType } = upload;
  const { directoryKind, recordId, extension } = authorizePath(caller, path);
  const contentTypes = directoryKind === 'chat' ? CHAT_CONTENT_TYPES : IMAGE_CONTENT_TYPES;
  if (contentType !== contentTypes[extension]) {
    throw new HttpsError(
      'invalid-argument',
      `contentType ${contentType} is not allowed at ${path}`,
    );
  }
  if (directoryKind === 'boats') await requireRecord('boats', caller.workgroupId, recordId);
  return { signedUrl: await bucket.signUpload(upload), url: `${bucket.getBaseUrl()}/${path}` };
}

export async function signMediaRemoval(bucket: MediaBucket, caller: User, url: string) {
  const path = findMediaPath(url, bucket.getBaseUrl());
  if (path === null) throw new HttpsError('invalid-argument', 'url is not in the media bucket');
  authorizePath(caller, path);
  return { signedUrl: await bucket.signRemoval(path) };
}
