import { where, type QueryConstraint } from 'firebase/firestore/lite';
import { createTestId, getDefaultBoardId, type TestUser } from '../support/factories';

interface Fixture {
  collectionPath: string;
  id: string;
  /** A valid document in the owner's name. */
  fields: object;
  /** A valid update of it. */
  changes: object;
  listFilters: QueryConstraint[];
}

interface FixtureContext {
  owner: TestUser;
  externalUser: TestUser;
  sharedBoatId: string;
}

export function createFixture(
  collection: string,
  { owner, externalUser, sharedBoatId }: FixtureContext,
): Fixture {
  const { id: userId, workgroupId } = owner;
  const workgroupFilter = where('workgroupId', '==', workgroupId);
  const memberIds = [userId, externalUser.id];
  const at = new Date();

  const overridesByCollection: Record<string, Partial<Fixture>> = {
    workgroups: { id: workgroupId },
    users: { id: userId },
    mutations: {
      collectionPath: `users/${userId}/mutations`,
      fields: { appliedAt: at },
      changes: { appliedAt: new Date(0) },
    },
    contacts: { fields: { name: 'Marco', ownerUserId: userId } },
    activities: {
      fields: { type: 'note', text: 'Note', at, byUserId: userId },
      changes: { text: 'Edited', translations: {} },
    },
    quotes: {
      fields: {
        ownerUserId: userId,
        status: 'draft',
        contactId: 'c',
        priceListId: 'p',
        optionals: [],
        basePriceEur: 1,
        discountPct: 0,
        vatPct: 22,
        issueDate: '2027-03-15',
        lang: 'en',
      },
      changes: { discountPct: 5 },
    },
    cards: {
      collectionPath: `boards/${getDefaultBoardId(owner)}/cards`,
      fields: {
        boardId: getDefaultBoardId(owner),
        columnId: 'offer',
        order: 1,
        title: 'Deal',
        priority: 'low',
        ownerUserId: userId,
      },
      changes: { title: createTestId() },
    },
    boats: { fields: { make: 'Riva', status: 'draft', listerUserId: userId } },
    berths: {
      fields: {
        marina: 'Lavagna',
        code: 'F',
        lengthM: 9,
        widthM: 3,
        mode: 'sale',
        listerUserId: userId,
      },
      changes: { code: 'G' },
    },
    contactBoatLinks: {
      fields: { contactId: 'c', boatId: 'b', kind: 'interested' },
      changes: { kind: 'owns' },
    },
    networkOffers: {
      id: `${workgroupId}_${sharedBoatId}`,
      fields: { boatId: sharedBoatId },
      changes: { boat: {} },
    },
    shows: { fields: { name: 'Genoa', startDate: '2027-03-15', endDate: '2027-03-15' } },
    showVisits: { fields: { showId: 's', name: 'Lena', byUserId: userId, at } },
    boards: { fields: { name: 'Charter', columns: [{ id: 'c' }] } },
    priceLists: {
      fields: { shipyard: 'Levante', model: '28', basePriceEur: 1 },
      changes: { basePriceEur: 2 },
    },
    conversations: {
      id: userId,
      fields: { kind: 'direct', memberIds },
      listFilters: [where('memberIds', '==', memberIds)],
    },
    messages: {
      collectionPath: `conversations/${userId}/messages`,
      fields: { senderId: userId, text: 'Hello', sentAt: at },
      changes: { text: createTestId() },
      listFilters: [],
    },
    imports: { fields: { userId }, listFilters: [workgroupFilter, where('userId', '==', userId)] },
  };

  return {
    collectionPath: collection,
    id: createTestId(),
    fields: {},
    changes: { name: createTestId() },
    listFilters: [workgroupFilter],
    ...overridesByCollection[collection],
  };
}
