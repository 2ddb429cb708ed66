import { setUserAccess } from '../../functions/src/provisioning/setAccess';
import {
  changeMemberRoleContract,
  reassignMemberRecordsContract,
  reassignRecordContract,
  setMemberSuspensionContract,
} from '../../src/domain/members';
import { callAs } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createCard,
  createContact,
  createMember,
  fetchServerDocument,
  fetchServerRecords,
} from '../support/factories';

async function createTeam() {
  const admin = await createAdmin();
  return { admin, member: await createMember(admin) };
}

describe('changeMemberRole', () => {
  it('promotes a member', async () => {
    const { admin, member } = await createTeam();

    await callAs(admin, changeMemberRoleContract, { userId: member.id, role: 'admin' });

    expect(await fetchServerDocument(`users/${member.id}`)).toMatchObject({ role: 'admin' });
  });

  it('refuses to demote the last active admin', async () => {
    const admin = await createAdmin();
    await createMember(admin, { role: 'admin', active: false });

    await expect(
      callAs(admin, changeMemberRoleContract, { userId: admin.id, role: 'member' }),
    ).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });

  it("refuses another workgroup's user", async () => {
    const { member } = await createTeam();

    await expect(
      callAs(await createAdmin(), changeMemberRoleContract, { userId: member.id, role: 'admin' }),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });
});

describe('setMemberSuspension', () => {
  it('suspends a member', async () => {
    const { admin, member } = await createTeam();

    await callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: true });

    expect(await fetchServerDocument(`users/${member.id}`)).toMatchObject({ active: false });
  });

  it('restores a suspended member', async () => {
    const { admin, member } = await createTeam();
    await callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: true });

    await callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: false });

    expect(await fetchServerDocument(`users/${member.id}`)).toMatchObject({ active: true });
  });

  it('refuses to suspend the last admin', async () => {
    const admin = await createAdmin();

    await expect(
      callAs(admin, setMemberSuspensionContract, { userId: admin.id, isSuspended: true }),
    ).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });

  it('refuses to restore a suspended member whom the operator then deactivated', async () => {
    const { admin, member } = await createTeam();
    await callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: true });
    await setUserAccess(member.id, false);

    await expect(
      callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: false }),
    ).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });

  it('refuses to restore a user who is inactive with no recorded reason', async () => {
    const admin = await createAdmin();
    const member = await createMember(admin, { active: false });

    await expect(
      callAs(admin, setMemberSuspensionContract, { userId: member.id, isSuspended: false }),
    ).rejects.toMatchObject({ code: 'functions/failed-precondition' });
  });
});

describe('reassignRecord', () => {
  it("gives a member's card to a colleague", async () => {
    const { admin, member } = await createTeam();
    const { id, boardId } = await createCard(member);

    await callAs(admin, reassignRecordContract, {
      record: { collection: 'cards', id, boardId },
      toUserId: admin.id,
    });

    expect(await fetchServerRecords('cards', admin)).toMatchObject([{ ownerUserId: admin.id }]);
  });

  it("refuses another workgroup's record", async () => {
    const [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    const { id } = await createContact(admin);

    await expect(
      callAs(outsider, reassignRecordContract, {
        record: { collection: 'contacts', id },
        toUserId: outsider.id,
      }),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });

  it('refuses a new owner from another workgroup', async () => {
    const [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    const { id } = await createContact(admin);

    await expect(
      callAs(admin, reassignRecordContract, {
        record: { collection: 'contacts', id },
        toUserId: outsider.id,
      }),
    ).rejects.toMatchObject({ code: 'functions/not-found' });
  });
});

describe('reassignMemberRecords', () => {
  it('reassigns everything that a member owns or lists', async () => {
    const { admin, member } = await createTeam();
    await Promise.all([createContact(member), createCard(member), createBoat(member)]);

    const response = await callAs(admin, reassignMemberRecordsContract, {
      fromUserId: member.id,
      toUserId: admin.id,
    });

    expect(response).toEqual({ reassignedCount: 3 });
    expect(await fetchServerRecords('boats', admin)).toMatchObject([{ listerUserId: admin.id }]);
  });

  it("reassigns nothing of another workgroup's member", async () => {
    const [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
    await createContact(admin);

    expect(
      await callAs(outsider, reassignMemberRecordsContract, {
        fromUserId: admin.id,
        toUserId: outsider.id,
      }),
    ).toEqual({ reassignedCount: 0 });
  });
});
