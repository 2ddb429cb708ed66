import { createMediaPath, getMediaExtension } from '../domain/media';
import { updateWorkgroupContract, type Workgroup, type WorkgroupInput } from '../domain/workgroup';
import { callFunction } from './callFunction';
import type { LocalFile } from './device/LocalFile';
import type { MediaStore } from './device/MediaStore';
import { logError } from './errors';
import type { Session } from './session/Session';

export async function updateWorkgroup(session: Session, input: WorkgroupInput): Promise<void> {
  await callFunction(session, updateWorkgroupContract, input);
}

/** Uploads `file` as the logo, or removes the logo when `file` is null. */
export async function replaceLogo(
  session: Session,
  mediaStore: MediaStore,
  workgroup: Workgroup,
  file: LocalFile | null,
): Promise<void> {
  const logoUrl =
    file &&
    (await mediaStore.upload(
      file,
      createMediaPath(
        workgroup.id,
        'logo',
        session.sync.createId(),
        getMediaExtension(file.contentType),
      ),
    ));
  await callFunction(session, updateWorkgroupContract, { logoUrl });
  if (workgroup.logoUrl) {
    await mediaStore
      .remove(workgroup.logoUrl)
      .catch(error => logError('Removing the previous logo', error));
  }
}
