import { updateDoc } from 'firebase/firestore/lite';
import { recordFirestoreAccess } from '../../benchmarks/recordFirestoreAccess';
import { adminFirestore } from '../../dev/adminFirestore';
import { dequeuePushes } from '../../dev/fakes/pushRelay';
import { writeMessages } from '../../dev/writeMessages';
import { handleMessageWrite } from '../../functions/src/chat/handleMessageWrite';
import { notifyMembers } from '../../functions/src/chat/notifyMembers';
import { searchMessages } from '../../functions/src/chat/searchMessages';
import { sendPushToUser } from '../../functions/src/push/sendPushToUser';
import { searchMessagesContract, updateGroupContract } from '../../src/domain/chatContracts';
import { registerPushTokenContract, type PushContent } from '../../src/domain/push';
import {
  buildMessages,
  createChat,
  createGroup,
  createNumberedTexts,
  fetchConversation,
  fetchPushTokens,
  sendAs,
  writeHistory,
} from '../support/chat';
import { callAs } from '../support/devices';
import { createAdmin, createMember, createTestId, type TestUser } from '../support/factories';
import { updateServerRecord } from '../support/publishing';
import { waitUntil } from '../support/waitUntil';

function createRecordingSender(invalidTokens: string[] = []) {
  const pushes: (PushContent & { tokens: string[] })[] = [];
  function send(tokens: string[], content: PushContent) {
    pushes.push({ tokens, ...content });
    return Promise.resolve({ invalidTokens });
  }
  return { pushes, send };
}

function updateUser(user: TestUser, fields: object) {
  return updateServerRecord(`users/${user.id}`, fields);
}

function waitForLastMessage(conversationId: string, text: string) {
  return waitUntil(async () =>
    expect((await fetchConversation(conversationId)).lastMessage?.text).toBe(text),
  );
}

async function searchTexts(user: TestUser, query: string): Promise<string[]> {
  return (await callAs(user, searchMessagesContract, { query })).results.map(({ text }) => text);
}

describe('message trigger', () => {
  it('counts and pushes a message once when it is delivered twice', async () => {
    const { user, colleague, conversationId } = await createChat();
    await updateUser(user, { pushTokens: [user.id] });
    const { id } = await sendAs(colleague, conversationId);
    await waitUntil(async () => expect(await dequeuePushes(user.id)).toHaveLength(1));
    const sender = createRecordingSender();

    await handleMessageWrite(sender, conversationId, id);

    expect((await fetchConversation(conversationId)).unreadCountsByUserId).toEqual({
      [user.id]: 1,
      [colleague.id]: 0,
    });
    expect(sender.pushes).toEqual([]);
  });

  it('ignores an earlier message that is delivered after a later one was read', async () => {
    const { user, colleague, conversationId } = await createChat();
    const { id, path } = await sendAs(colleague, conversationId, { text: 'later' });
    await adminFirestore.doc(path).update({ readBy: [user.id] });
    await handleMessageWrite(createRecordingSender(), conversationId, id);

    await writeMessages(conversationId, buildMessages(colleague, ['earlier']));
    await handleMessageWrite(createRecordingSender(), conversationId, 'message-0');

    expect(await fetchConversation(conversationId)).toMatchObject({
      lastMessage: { text: 'later' },
      unreadCountsByUserId: { [user.id]: 0 },
    });
  });

  it('previews the later of two messages in one millisecond, in any delivery order', async () => {
    const { colleague, conversationId } = await createChat();
    const startTime = Date.now();
    const messages = buildMessages(colleague, ['later', 'earlier']).map((message, index) => ({
      ...message,
      sentAt: startTime + 0.5 - index * 0.25,
    }));

    for (const message of messages) {
      await writeMessages(conversationId, [message]);
      await handleMessageWrite(createRecordingSender(), conversationId, message.id);
    }

    expect((await fetchConversation(conversationId)).lastMessage?.text).toBe('later');
  });

  it('keeps later messages unread when an earlier one is marked as read', async () => {
    const { user, colleague, conversationId } = await createChat();
    await writeMessages(conversationId, buildMessages(colleague, ['first', 'second', 'third']));
    await waitForLastMessage(conversationId, 'third');

    await adminFirestore
      .doc(`conversations/${conversationId}/messages/message-0`)
      .update({ readBy: [user.id] });

    await waitUntil(async () =>
      expect((await fetchConversation(conversationId)).unreadCountsByUserId[user.id]).toBe(2),
    );
  });
});

describe('push', () => {
  async function collectPushes(recipientFields: object) {
    const { user, colleague, conversationId } = await createChat();
    await updateUser(user, { pushTokens: ['sender'] });
    await updateUser(colleague, { pushTokens: ['recipient'], ...recipientFields });
    const sender = createRecordingSender();
    await notifyMembers(sender, await fetchConversation(conversationId), {
      senderId: user.id,
      text: '',
      attachmentType: 'pdf',
    });
    return sender.pushes;
  }

  it('goes to the other members only, in their language', async () => {
    expect(await collectPushes({ locale: 'de' })).toMatchObject([
      { tokens: ['recipient'], title: 'Azimut sale', body: 'Giulia Conti: PDF-Dokument' },
    ]);
  });

  it.each([{ active: false }, { notificationsEnabled: false }])(
    'skips a member with %j',
    async fields => {
      expect(await collectPushes(fields)).toEqual([]);
    },
  );

  it('removes a token that the vendor reports as invalid', async () => {
    const user = await createAdmin();
    await updateUser(user, { pushTokens: ['expired', 'current'] });

    await sendPushToUser(createRecordingSender(['expired']), user.id, () => ({
      title: 'Title',
      body: 'Body',
      data: {},
    }));

    expect(await fetchPushTokens(user)).toEqual(['current']);
  });

  it('moves a token to the user who registered it last', async () => {
    const [previousUser, nextUser] = await Promise.all([createAdmin(), createAdmin()]);
    const token = createTestId();
    await callAs(previousUser, registerPushTokenContract, { token });

    await callAs(nextUser, registerPushTokenContract, { token });

    expect(await fetchPushTokens(previousUser)).toEqual([]);
    expect(await fetchPushTokens(nextUser)).toEqual([token]);
  });
});

describe('searchMessages', () => {
  it.each([
    ['SURV', ['Surveyor for the Bénéteau', 'hull survey']],
    ['benet', ['Surveyor for the Bénéteau']],
    ['survey, hüll', ['hull survey']],
    ['ОСМ', ['осмотр в 10']],
    ['10', ['осмотр в 10']],
    ['urvey', []],
    ['?!', []],
  ])('finds %j by word prefix, newest first', async (query, expectedTexts) => {
    const { user, colleague, conversationId } = await createChat();
    await writeHistory(conversationId, colleague, [
      'hull survey',
      'Surveyor for the Bénéteau',
      'осмотр в 10',
    ]);

    expect(await searchTexts(user, query)).toEqual(expectedTexts);
  });

  it('pages in order through more conversations than one query can name', async () => {
    const { user, colleague } = await createChat();
    const texts = createNumberedTexts(32);
    for (const message of buildMessages(colleague, texts)) {
      await writeMessages(await createGroup(user, colleague), [message], { isIndexed: true });
    }

    const foundTexts: string[] = [];
    let request: { query: string; cursor?: string | null } = { query: 'update' };
    while (request.cursor !== null) {
      const { results, nextCursor } = await callAs(user, searchMessagesContract, request);
      foundTexts.push(...results.map(({ text }) => text));
      request = { ...request, cursor: nextCursor };
    }

    expect(foundTexts).toEqual(texts.reverse());
  });

  it('is billed 20 reads for a page across 65 conversations', async () => {
    const { user, colleague } = await createChat();
    for (const message of buildMessages(colleague, createNumberedTexts(64))) {
      await writeMessages(await createGroup(user, colleague), [message], { isIndexed: true });
    }

    const { readPaths } = await recordFirestoreAccess(() =>
      searchMessages(user, { query: 'update' }),
    );

    expect(readPaths).toHaveLength(20);
  });

  it("finds a message of a conversation that is missing from the user's list", async () => {
    const { user, colleague, conversationId } = await createChat();
    await writeHistory(conversationId, colleague, ['hull survey']);
    await adminFirestore.doc(`conversationLists/${user.id}`).delete();
    await createGroup(user, colleague);

    expect(await searchTexts(user, 'survey')).toEqual(['hull survey']);
  });

  it('follows a member who is removed from one group and added to another', async () => {
    const { user, colleague, conversationId } = await createChat();
    const otherId = await createGroup(user, await createMember(user));
    await writeHistory(conversationId, user, ['hull survey']);
    await writeHistory(otherId, user, ['engine survey']);

    await callAs(user, updateGroupContract, {
      conversationId,
      change: { type: 'removeMember', userId: colleague.id },
    });
    await callAs(user, updateGroupContract, {
      conversationId: otherId,
      change: { type: 'addMember', userId: colleague.id },
    });

    expect(await searchTexts(colleague, 'survey')).toEqual(['engine survey']);
  });

  it('finds an edited message by its new text only', async () => {
    const { user, conversationId } = await createChat();
    const reference = await sendAs(user, conversationId, { text: 'hull' });
    await waitForLastMessage(conversationId, 'hull');

    await updateDoc(reference, { text: 'engine' });
    await waitForLastMessage(conversationId, 'engine');

    expect(await searchTexts(user, 'engine')).toEqual(['engine']);
    expect(await searchTexts(user, 'hull')).toEqual([]);
  });

  it('finds nothing for a non-member', async () => {
    const { user, conversationId } = await createChat();
    const nonMember = await createMember(user);
    await createGroup(user, nonMember);
    await writeHistory(conversationId, user, ['hull survey']);

    expect(await searchTexts(nonMember, 'survey')).toEqual([]);
  });

  it('finds nothing for a removed member', async () => {
    const { user, colleague, conversationId } = await createChat();
    await writeHistory(conversationId, colleague, ['hull survey']);

    await callAs(user, updateGroupContract, {
      conversationId,
      change: { type: 'removeMember', userId: colleague.id },
    });

    expect(await searchTexts(colleague, 'survey')).toEqual([]);
  });
});
