import {
  findUserByEmail,
  refreshProfile,
  refreshWorkgroupProfiles,
} from '../../functions/src/chat/memberProfiles';
import {
  createGroupContract,
  findUserByEmailContract,
  openDirectConversationContract,
  updateGroupContract,
  type GroupChange,
} from '../../src/domain/chatContracts';
import { getProfile } from '../../src/domain/conversation';
import { updateWorkgroupContract } from '../../src/domain/workgroup';
import { createChat, fetchConversation } from '../support/chat';
import { callAs } from '../support/devices';
import { createAdmin, createMember, type TestUser } from '../support/factories';
import { canUpdate } from '../support/rules';
import { waitUntil } from '../support/waitUntil';

const PERMISSION_DENIED = { code: 'functions/permission-denied' };

function changeGroup(caller: TestUser, conversationId: string, change: GroupChange) {
  return callAs(caller, updateGroupContract, { conversationId, change });
}

describe('findUserByEmail', () => {
  it('returns only the id, name and company, for an address in any letter case', async () => {
    const [caller, external] = await Promise.all([createAdmin(), createAdmin({ name: 'Paolo' })]);

    const response = await callAs(caller, findUserByEmailContract, {
      email: ` ${external.email.toUpperCase()} `,
    });

    expect(response).toEqual({ user: { id: external.id, name: 'Paolo', company: 'Test Yachts' } });
  });

  it('does not reveal an inactive account', async () => {
    const [caller, { email }] = await Promise.all([createAdmin(), createAdmin({ active: false })]);

    expect(await callAs(caller, findUserByEmailContract, { email })).toEqual({ user: null });
  });

  it('rejects the 31st lookup in a window', async () => {
    const caller = await createAdmin();
    const request = { email: 'nobody@example.com' };
    for (let count = 0; count < 30; count += 1) await findUserByEmail(caller, request);

    await expect(callAs(caller, findUserByEmailContract, request)).rejects.toMatchObject({
      code: 'functions/resource-exhausted',
    });
  });
});

describe('direct conversations', () => {
  it('gives two people who start at once the same conversation', async () => {
    const [first, second] = await Promise.all([createAdmin(), createAdmin()]);

    const responses = await Promise.all([
      callAs(first, openDirectConversationContract, { userId: second.id }),
      callAs(second, openDirectConversationContract, { userId: first.id }),
    ]);

    expect(responses[0]).toEqual(responses[1]);
  });

  it('rejects an inactive recipient', async () => {
    const [caller, inactive] = await Promise.all([createAdmin(), createAdmin({ active: false })]);

    await expect(
      callAs(caller, openDirectConversationContract, { userId: inactive.id }),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });

  it('rejects adding a third member', async () => {
    const [caller, second, third] = await Promise.all([
      createAdmin(),
      createAdmin(),
      createAdmin(),
    ]);
    const { conversationId } = await callAs(caller, openDirectConversationContract, {
      userId: second.id,
    });

    await expect(
      changeGroup(caller, conversationId, { type: 'addMember', userId: third.id }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('groups', () => {
  it('requires a name', async () => {
    const { user, colleague } = await createChat();

    await expect(
      callAs(user, createGroupContract, { requestId: 'a', name: ' ', memberIds: [colleague.id] }),
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  it('creates one group for a repeated request', async () => {
    const { user, colleague } = await createChat();
    const request = { requestId: 'a', name: 'Genoa show', memberIds: [colleague.id] };

    const response = await callAs(user, createGroupContract, request);

    expect(await callAs(user, createGroupContract, request)).toEqual(response);
  });

  it.each(['rename', 'addMember', 'removeMember'] as const)(
    'rejects %s from a member who is not the creator',
    async type => {
      const { user, colleague, conversationId } = await createChat();
      const change = type === 'rename' ? { type, name: 'New' } : { type, userId: user.id };

      await expect(changeGroup(colleague, conversationId, change)).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );

  it('rejects a workgroup admin who adds themselves', async () => {
    const { user, conversationId } = await createChat();
    const admin = await createMember(user, { role: 'admin' });

    await expect(
      changeGroup(admin, conversationId, { type: 'addMember', userId: admin.id }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('makes the next member the manager when the creator leaves', async () => {
    const { user, colleague, conversationId } = await createChat();

    await changeGroup(user, conversationId, { type: 'removeMember', userId: user.id });

    expect(await fetchConversation(conversationId)).toMatchObject({
      memberIds: [colleague.id],
      managerUserId: colleague.id,
    });
  });
});

describe('member profiles', () => {
  function waitForProfile(conversationId: string, user: TestUser, expectedFields: object) {
    return waitUntil(async () =>
      expect(getProfile(await fetchConversation(conversationId), user.id)).toMatchObject(
        expectedFields,
      ),
    );
  }

  it('follows a renamed member', async () => {
    const { user, conversationId } = await createChat();

    await canUpdate(user, `users/${user.id}`, { name: 'Giulia Rossi' });

    await waitForProfile(conversationId, user, { name: 'Giulia Rossi' });
  });

  it('follows a renamed company', async () => {
    const { user, colleague, conversationId } = await createChat();

    await callAs(user, updateWorkgroupContract, { name: 'Azur Marine' });

    await waitForProfile(conversationId, colleague, { company: 'Azur Marine' });
  });

  it('keeps the latest names when earlier rename events arrive late', async () => {
    const { user, conversationId } = await createChat();
    await canUpdate(user, `users/${user.id}`, { name: 'Giulia Rossi' });
    await callAs(user, updateWorkgroupContract, { name: 'Azur Marine' });

    await refreshWorkgroupProfiles(user.workgroupId);
    await refreshProfile(user.id);

    expect(getProfile(await fetchConversation(conversationId), user.id)).toMatchObject({
      name: 'Giulia Rossi',
      company: 'Azur Marine',
    });
  });
});
