import {
  arrayUnion,
  collection,
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  writeBatch,
} from 'firebase/firestore';
import { createMediaPath, getMediaExtension, MAX_MEDIA_SIZE_BYTES } from '../../domain/media';
import { getAttachmentType, type Attachment, type Message } from '../../domain/message';
import type { LocalFile } from '../device/LocalFile';
import type { MediaStore } from '../device/MediaStore';
import type { Session } from '../session/Session';

export function getMessageCollection({ firestore }: Session, conversationId: string) {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

/** Resolves once the server has the message. Sending the same `id` again adds no second one. */
export async function sendMessage(
  session: Session,
  conversationId: string,
  { id, text, attachment }: Pick<Message, 'id' | 'text' | 'attachment'>,
): Promise<void> {
  const reference = doc(getMessageCollection(session, conversationId), id);
  try {
    await setDoc(reference, {
      conversationId,
      senderId: session.userId,
      text,
      ...(attachment && { attachment }),
      sentAt: serverTimestamp(),
      readBy: [session.userId],
    });
  } catch (error) {
    // The rules refuse a repeat of a write whose acknowledgement was lost.
    if (!(await getDocFromServer(reference)).exists()) throw error;
  }
}

export function createAttachment(
  { name, sizeBytes, contentType }: LocalFile,
  url: string,
): Attachment {
  return { url, type: getAttachmentType(contentType), name, sizeBytes };
}

export async function uploadAttachment(
  { workgroupId, userId, sync }: Session,
  mediaStore: MediaStore,
  file: LocalFile,
): Promise<Attachment> {
  if (file.sizeBytes > MAX_MEDIA_SIZE_BYTES) {
    throw new Error(
      `sizeBytes must be at most ${MAX_MEDIA_SIZE_BYTES}, received ${file.sizeBytes}`,
    );
  }
  const path = createMediaPath(
    workgroupId,
    `chat/${userId}`,
    sync.createId(),
    getMediaExtension(file.contentType),
  );
  return createAttachment(file, await mediaStore.upload(file, path));
}

/** Uploads an image or PDF and sends it. Rejects if either step fails. */
export async function sendFile(
  session: Session,
  mediaStore: MediaStore,
  conversationId: string,
  file: LocalFile,
): Promise<void> {
  const attachment = await uploadAttachment(session, mediaStore, file);
  await sendMessage(session, conversationId, { id: session.sync.createId(), text: '', attachment });
}

export function markMessagesRead(
  session: Session,
  conversationId: string,
  messageIds: string[],
): Promise<void> {
  const batch = writeBatch(session.firestore);
  for (const id of messageIds) {
    batch.update(doc(getMessageCollection(session, conversationId), id), {
      readBy: arrayUnion(session.userId),
    });
  }
  return batch.commit();
}
