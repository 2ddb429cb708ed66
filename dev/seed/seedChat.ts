import { readFile } from 'node:fs/promises';
import {
  createConversation,
  openDirectConversation,
} from '../../functions/src/chat/createConversation';
import { createMediaPath } from '../../src/domain/media';
import type { Attachment } from '../../src/domain/message';
import { uploadFakeMedia } from '../fakes/createFakeMediaStore';
import { writeMessages } from '../writeMessages';
import { ACCOUNTS } from './accounts';
import { renderBoatIllustration } from './renderBoatIllustration';

type MessageRow = [
  minutesAgo: number,
  senderId: string,
  text: string,
  attachment?: Attachment['type'],
];

interface SeedConversation {
  group?: { id: string; name: string };
  memberIds: [string, string, ...string[]];
  /** How many of the newest messages only their sender has read. */
  unreadCount: number;
  rows: MessageRow[];
}

const DAY_MINUTES = 24 * 60;

const CONVERSATIONS: SeedConversation[] = [
  {
    group: { id: 'azimut-sale', name: 'Azimut 50 sale' },
    memberIds: ['giulia', 'luca', 'paolo'],
    unreadCount: 0,
    rows: [
      [
        3 * DAY_MINUTES,
        'giulia',
        'The buyer has signed the offer, subject to survey and sea trial.',
      ],
      [3 * DAY_MINUTES - 9, 'paolo', 'Good news. We can lift her on Monday for the antifouling.'],
      [DAY_MINUTES + 30, 'luca', 'Do we have the service records for both engines?'],
      [DAY_MINUTES + 12, 'paolo', 'Yes, 410 hours each. The originals are on board.'],
      [48, 'paolo', 'She is back in the water. Here is this morning’s photo.', 'image'],
      [46, 'giulia', 'Beautiful. The hull survey is booked for Friday at 10.'],
      [45, 'giulia', '', 'pdf'],
      [40, 'luca', 'I’ll bring the buyer.'],
    ],
  },
  {
    group: { id: 'sales-team', name: 'Sales team' },
    memberIds: ['luca', 'giulia', 'sara'],
    unreadCount: 3,
    rows: [
      [DAY_MINUTES, 'giulia', 'Please update your deals before tomorrow’s meeting.'],
      [25, 'sara', 'Done. Two new enquiries for the Lagoon came in overnight.'],
      [14, 'luca', 'Who has the keys to the Prestige?'],
      [12, 'sara', 'They’re at the marina office.'],
    ],
  },
  {
    memberIds: ['giulia', 'luca'],
    unreadCount: 1,
    rows: [
      [190, 'giulia', 'How did the viewing go?'],
      [130, 'luca', 'Very well. They want a surveyor to see her next week.'],
    ],
  },
  {
    memberIds: ['claire', 'giulia'],
    unreadCount: 1,
    rows: [
      [
        DAY_MINUTES + 80,
        'claire',
        'Bonjour Giulia, is the Bénéteau still available? I have a client in Antibes.',
      ],
      [DAY_MINUTES + 60, 'giulia', 'She is. Happy to co-broker on the usual terms.'],
    ],
  },
  {
    memberIds: ['giulia', 'paolo'],
    unreadCount: 0,
    rows: [
      [4 * DAY_MINUTES + 20, 'giulia', 'What is the earliest delivery for a new 28 Open?'],
      [4 * DAY_MINUTES, 'paolo', 'Fourteen weeks from the deposit.'],
    ],
  },
];

async function uploadAttachment(
  type: Attachment['type'],
  name: string,
  content: Buffer,
): Promise<Attachment> {
  const { id, workgroupId } = type === 'pdf' ? ACCOUNTS.admin : ACCOUNTS.shipyard;
  const path = createMediaPath(workgroupId, `chat/${id}`, 'sample', type === 'pdf' ? 'pdf' : 'jpg');
  const url = await uploadFakeMedia(path, content.toString('base64'));
  return { url, type, name, sizeBytes: content.length };
}

export async function seedChat(): Promise<void> {
  const attachments = {
    image: await uploadAttachment('image', 'launch.jpg', await renderBoatIllustration('motor', 0)),
    pdf: await uploadAttachment(
      'pdf',
      'Friday schedule.pdf',
      await readFile('dev/seed/friday-schedule.pdf'),
    ),
  };
  for (const { group, memberIds, unreadCount, rows } of CONVERSATIONS) {
    const { conversationId } = group
      ? await createConversation({ ...group, kind: 'group', memberIds })
      : await openDirectConversation({ id: memberIds[0] }, { userId: memberIds[1] });
    await writeMessages(
      conversationId,
      rows.map(([minutesAgo, senderId, text, attachmentType], index) => ({
        id: `message-${index}`,
        senderId,
        text,
        attachment: attachmentType ? attachments[attachmentType] : null,
        sentAt: Date.now() - minutesAgo * 60_000,
        readBy: index < rows.length - unreadCount ? memberIds : [senderId],
      })),
    );
  }
}
