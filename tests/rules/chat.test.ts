import {
  arrayUnion,
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { adminFirestore } from '../../dev/adminFirestore';
import { createChat, createGroup, sendAs } from '../support/chat';
import { createAdmin, createMember, type TestUser } from '../support/factories';
import { connectAs, isAllowed } from '../support/rules';

type UserKind = 'sender' | 'external' | 'non-member' | 'removed' | 'inactive' | 'other workgroup';
let users: Record<UserKind, TestUser>;
let conversationId: string;
let messagePath: string;

beforeAll(async () => {
  const sender = await createAdmin();
  users = {
    sender,
    external: await createAdmin(),
    'non-member': await createMember(sender, { role: 'admin' }),
    removed: await createMember(sender),
    inactive: await createMember(sender),
    'other workgroup': await createAdmin(),
  };
  conversationId = await createGroup(sender, users.external, users.removed, users.inactive);
  messagePath = (await sendAs(sender, conversationId, { readBy: [sender.id] })).path;
  await adminFirestore.doc(`users/${users.inactive.id}`).update({ active: false });
  await adminFirestore
    .doc(`conversations/${conversationId}`)
    .update({ memberIds: [sender.id, users.external.id, users.inactive.id] });
});

function canRead(user: TestUser | null, path: string): Promise<boolean> {
  return isAllowed(getDoc(doc(connectAs(user), path)));
}

function canChange(user: TestUser, path: string, fields: object): Promise<boolean> {
  return isAllowed(updateDoc(doc(connectAs(user), path), { ...fields }));
}

describe.each(['non-member', 'removed', 'inactive', 'other workgroup'] as const)(
  '%s user',
  kind => {
    it('cannot read the conversation', async () => {
      expect(await canRead(users[kind], `conversations/${conversationId}`)).toBe(false);
    });

    it('cannot read a message', async () => {
      expect(await canRead(users[kind], messagePath)).toBe(false);
    });

    it('cannot send a message', async () => {
      expect(await isAllowed(sendAs(users[kind], conversationId))).toBe(false);
    });

    it('cannot mark a message as read', async () => {
      expect(
        await canChange(users[kind], messagePath, { readBy: arrayUnion(users[kind].id) }),
      ).toBe(false);
    });
  },
);

describe('external member', () => {
  it('reads a message', async () => {
    expect(await canRead(users.external, messagePath)).toBe(true);
  });

  it.each(['users', 'workgroups', 'contacts', 'activities', 'boats', 'boards', 'contactBoatLinks'])(
    'cannot list the %s of the workgroup',
    async name => {
      const records = query(
        collection(connectAs(users.external), name),
        where('workgroupId', '==', users.sender.workgroupId),
      );

      expect(await isAllowed(getDocs(records))).toBe(false);
    },
  );

  it('cannot read another conversation of the workgroup', async () => {
    const otherId = await createGroup(users.sender, users['non-member']);

    expect(await canRead(users.external, `conversations/${otherId}`)).toBe(false);
  });
});

describe('new messages', () => {
  const url = 'https://media.example/a.pdf';

  it.each([
    ['4,000 characters', { text: 'я'.repeat(4_000) }],
    ['an attachment with only url and type', { text: '', attachment: { url, type: 'pdf' } }],
    ['a MIME type as attachment type', { attachment: { url, type: 'image/jpeg' } }],
  ])('accepts %s', async (_title, fields) => {
    expect(await isAllowed(sendAs(users.sender, conversationId, fields))).toBe(true);
  });

  it.each([
    ['4,001 characters', { text: 'a'.repeat(4_001) }],
    ['no content', { text: '' }],
    ['a client-chosen sentAt', { sentAt: new Date(0) }],
    ['an unknown field', { isPinned: true }],
    ['a local attachment URL', { attachment: { url: 'file:///a.pdf', type: 'pdf' } }],
    ['an attachment over 20 MB', { attachment: { url, type: 'pdf', sizeBytes: 20_971_521 } }],
  ])('rejects %s', async (_title, fields) => {
    expect(await isAllowed(sendAs(users.sender, conversationId, fields))).toBe(false);
  });

  it('rejects another member as sender', async () => {
    expect(
      await isAllowed(sendAs(users.external, conversationId, { senderId: users.sender.id })),
    ).toBe(false);
  });

  it('rejects another member in readBy', async () => {
    expect(
      await isAllowed(sendAs(users.sender, conversationId, { readBy: [users.external.id] })),
    ).toBe(false);
  });
});

describe('existing messages', () => {
  it('lets a member add their own id to readBy, repeatedly', async () => {
    const { user, colleague, conversationId: id } = await createChat();
    const { path } = await sendAs(user, id);
    const fields = { readBy: arrayUnion(colleague.id) };

    expect(await canChange(colleague, path, fields)).toBe(true);
    expect(await canChange(colleague, path, fields)).toBe(true);
  });

  it('rejects marking as read for another member', async () => {
    expect(
      await canChange(users.sender, messagePath, { readBy: arrayUnion(users.external.id) }),
    ).toBe(false);
  });

  it('rejects removing another member from readBy', async () => {
    expect(await canChange(users.external, messagePath, { readBy: [users.external.id] })).toBe(
      false,
    );
  });
});
