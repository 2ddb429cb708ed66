import { randomUUID } from 'node:crypto';
import { adminFirestore } from '../../dev/adminFirestore';
import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { writeRecords } from '../../dev/writeRecords';
import { provisionUser, type UserFields } from '../../functions/src/provisioning/provisionUser';
import { provisionWorkgroup } from '../../functions/src/provisioning/provisionWorkgroup';
import { queryWorkgroup } from '../../functions/src/shared/records';
import type { Activity } from '../../src/domain/activity';
import { EMPTY_BOAT_INPUT, type Boat } from '../../src/domain/boat';
import type { Card } from '../../src/domain/card';
import { EMPTY_CONTACT_INPUT, type Contact } from '../../src/domain/contact';

export interface TestUser {
  id: string;
  workgroupId: string;
  name: string;
  email: string;
}

export function createTestId(): string {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

/** Creates a member of `colleague`'s workgroup. */
export async function createMember(
  { workgroupId }: { workgroupId: string },
  overrides: Partial<UserFields> = {},
): Promise<TestUser> {
  const fields = {
    workgroupId,
    name: 'Luca Ferri',
    email: `${createTestId()}@example.com`,
    ...overrides,
  };
  const id = await provisionUser({
    role: 'member',
    locale: 'en',
    password: TEST_PASSWORD,
    ...fields,
  });
  return { ...fields, id };
}

/** Creates a new workgroup with its default board, and returns its admin. */
export async function createAdmin(overrides: Partial<UserFields> = {}): Promise<TestUser> {
  const workgroup = await provisionWorkgroup({
    name: 'Test Yachts',
    country: 'IT',
    languages: ['en'],
    address: 'Via del Porto 1',
    postcode: '16033',
    town: 'Lavagna',
    phone: '+39 0185 555 000',
    email: 'office@example.com',
  });
  return createMember(workgroup, { name: 'Giulia Conti', role: 'admin', ...overrides });
}

export function getDefaultBoardId(user: TestUser): string {
  return `${user.workgroupId}-sales`;
}

/** Writes a record to `user`'s workgroup with the Admin SDK, and returns it with its id. */
export async function createRecord<Fields extends object>(
  collectionPath: string,
  user: TestUser,
  fields: Fields,
) {
  const record = { id: createTestId(), workgroupId: user.workgroupId, ...fields };
  await writeRecords(collectionPath, [record]);
  return record;
}

export function createContact(owner: TestUser, overrides: Partial<Contact> = {}) {
  return createRecord('contacts', owner, {
    ...EMPTY_CONTACT_INPUT,
    name: 'Marco Rossi',
    ownerUserId: owner.id,
    createdAt: Date.now(),
    ...overrides,
  });
}

export function createBoat(lister: TestUser, overrides: Partial<Boat> = {}) {
  const defaults = {
    ...EMPTY_BOAT_INPUT,
    make: 'Prestige',
    model: '420',
    type: 'motor',
    status: 'available',
    lengthM: 12,
    priceEur: 250_000,
    photos: [],
    sharedToMarketplace: false,
  } satisfies Partial<Boat>;
  return createRecord('boats', lister, {
    ...defaults,
    listerUserId: lister.id,
    createdAt: Date.now(),
    ...overrides,
  });
}

export function createCard(owner: TestUser, overrides: Partial<Card> = {}) {
  const fields = {
    boardId: getDefaultBoardId(owner),
    columnId: 'offer',
    title: 'Sea trial',
    priority: 'normal',
    order: 1,
    ownerUserId: owner.id,
    ...overrides,
  } satisfies Partial<Card>;
  return createRecord(`boards/${fields.boardId}/cards`, owner, fields);
}

export function createActivity(author: TestUser, overrides: Partial<Activity> = {}) {
  return createRecord('activities', author, {
    type: 'note',
    text: 'Wants three cabins',
    at: Date.now(),
    byUserId: author.id,
    ...overrides,
  });
}

/** Reads a document from the server. Returns undefined if it does not exist. */
export async function fetchServerDocument(
  path: string,
): Promise<Record<string, unknown> | undefined> {
  return (await adminFirestore.doc(path).get()).data();
}

/** Cards use the sync query, because a collection group has no automatic index. */
export function queryServerRecords(collection: string, workgroupId: string) {
  const query = queryWorkgroup(collection, workgroupId);
  return collection === 'cards' ? query.orderBy('updatedAt') : query;
}

/** Reads every document of one collection in `user`'s workgroup from the server. */
export async function fetchServerRecords(
  collection: string,
  user: TestUser,
): Promise<Record<string, unknown>[]> {
  const snapshot = await queryServerRecords(collection, user.workgroupId).get();
  return snapshot.docs.map(document => ({ ...document.data(), id: document.id }));
}
