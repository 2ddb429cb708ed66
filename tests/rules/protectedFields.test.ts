import { createCallers, type Callers } from '../support/callers';
import { createCard, createContact, getDefaultBoardId, type TestUser } from '../support/factories';
import { canCreate, canUpdate } from '../support/rules';

let callers: Callers;

beforeAll(async () => {
  callers = await createCallers();
});

describe("a user's own profile", () => {
  it.each([
    { role: 'admin' },
    { active: false },
    { email: 'other@example.com' },
    { inactiveReasons: [] },
  ])('refuses the change %j', async fields => {
    expect(await canUpdate(callers.owner, `users/${callers.owner.id}`, fields)).toBe(false);
  });

  it('refuses a change of workgroupId', async () => {
    const { workgroupId } = callers.otherWorkgroup;

    expect(await canUpdate(callers.owner, `users/${callers.owner.id}`, { workgroupId })).toBe(
      false,
    );
  });

  it('refuses an inactive user who sets active', async () => {
    expect(
      await canUpdate(callers.inactive, `users/${callers.inactive.id}`, { active: true }),
    ).toBe(false);
  });
});

describe('a workgroup record', () => {
  it('cannot be moved to another workgroup', async () => {
    const contact = await createContact(callers.owner);

    expect(
      await canUpdate(callers.owner, `contacts/${contact.id}`, {
        workgroupId: callers.otherWorkgroup.workgroupId,
      }),
    ).toBe(false);
  });

  it("needs the server's time as updatedAt", async () => {
    const contact = await createContact(callers.owner);

    expect(
      await canUpdate(callers.owner, `contacts/${contact.id}`, {
        name: 'Backdated',
        updatedAt: new Date(0),
      }),
    ).toBe(false);
  });
});

describe('a card', () => {
  async function createCardPath(): Promise<string> {
    const { boardId, id } = await createCard(callers.owner);
    return `boards/${boardId}/cards/${id}`;
  }

  function canCreateCard(creator: TestUser, owner: TestUser): Promise<boolean> {
    const boardId = getDefaultBoardId(callers.owner);
    return canCreate(creator, `boards/${boardId}/cards`, {
      boardId,
      columnId: 'offer',
      order: 1,
      title: 'Deal',
      priority: 'low',
      ownerUserId: owner.id,
    });
  }

  it('can be moved by a colleague', async () => {
    expect(
      await canUpdate(callers.colleague, await createCardPath(), { columnId: 'won', order: 2 }),
    ).toBe(true);
  });

  it('cannot be taken over by a colleague during a move', async () => {
    expect(
      await canUpdate(callers.colleague, await createCardPath(), {
        columnId: 'won',
        ownerUserId: callers.colleague.id,
      }),
    ).toBe(false);
  });

  it('cannot be moved by another workgroup', async () => {
    expect(
      await canUpdate(callers.otherWorkgroup, await createCardPath(), {
        columnId: 'won',
        order: 2,
      }),
    ).toBe(false);
  });

  it.each(['inactive', 'otherWorkgroup'] as const)(
    'cannot name the %s user as its owner',
    async name => {
      expect(await canCreateCard(callers.owner, callers[name])).toBe(false);
    },
  );

  it("cannot be created on another workgroup's board", async () => {
    expect(await canCreateCard(callers.otherWorkgroup, callers.otherWorkgroup)).toBe(false);
  });
});
