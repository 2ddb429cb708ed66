import { z } from 'zod';
import {
  createNullableField,
  nullableNumber,
  storedText,
  storedTextList,
  storedTimestamp,
} from './fields';

export const MAX_MESSAGE_LENGTH = 4_000;

/** Another client may store a MIME type instead of `image` or `pdf`. */
const attachmentTypeSchema = z.string().transform(getAttachmentType);

export function getAttachmentType(contentType: string): 'image' | 'pdf' {
  return contentType.startsWith('image') ? 'image' : 'pdf';
}

const attachmentSchema = z.object({
  url: z.string(),
  type: attachmentTypeSchema,
  name: storedText,
  sizeBytes: nullableNumber,
});
export type Attachment = z.infer<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  text: storedText,
  attachment: createNullableField(attachmentSchema),
  sentAt: storedTimestamp,
  readBy: storedTextList,
});
export type Message = z.infer<typeof messageSchema>;
