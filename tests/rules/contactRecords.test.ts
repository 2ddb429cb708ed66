import { deleteDoc, doc, getDoc, Timestamp } from 'firebase/firestore/lite';
import {
  createActivity,
  createAdmin,
  createContact,
  createMember,
  createRecord,
  type TestUser,
} from '../support/factories';
import { canCreate, canUpdate, connectAs, isAllowed } from '../support/rules';

let users: Record<'owner' | 'colleague' | 'admin' | 'outsider' | 'inactive', TestUser>;

beforeAll(async () => {
  const [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  const [owner, colleague, inactive] = await Promise.all([
    createMember(admin),
    createMember(admin),
    createMember(admin, { active: false }),
  ]);
  users = { owner, colleague, admin, outsider, inactive };
});

describe.each([
  ['contacts', createContact, { name: 'Marco Neri' }],
  ['activities', createActivity, { text: 'Edited' }],
])('%s', (collection, createDocument, changes) => {
  it.each([
    ['owner', true],
    ['colleague', false],
    ['admin', false],
    ['outsider', false],
  ] as const)('allows the %s to update and delete: %s', async (role, isExpectedToPass) => {
    const path = `${collection}/${(await createDocument(users.owner)).id}`;

    expect(await canUpdate(users[role], path, changes)).toBe(isExpectedToPass);
    expect(await isAllowed(deleteDoc(doc(connectAs(users[role]), path)))).toBe(isExpectedToPass);
  });

  it('refuses an update from an inactive owner', async () => {
    const { id } = await createDocument(users.inactive);

    expect(await canUpdate(users.inactive, `${collection}/${id}`, changes)).toBe(false);
  });
});

it('refuses a client write to lastContactAt', async () => {
  const { id } = await createContact(users.owner);

  expect(await canUpdate(users.owner, `contacts/${id}`, { lastContactAt: Timestamp.now() })).toBe(
    false,
  );
});

it.each([
  ['refuses a translation from a client', { translations: { de: 'Zwei Kabinen' } }, false],
  ['refuses an edit that keeps a stale translation', { text: 'Two cabins' }, false],
  ['allows an edit that clears the translations', { text: 'Two cabins', translations: {} }, true],
])('%s', async (_description, changes, isExpectedToPass) => {
  const { id } = await createActivity(users.owner, { translations: { de: 'Drei Kabinen' } });

  expect(await canUpdate(users.owner, `activities/${id}`, changes)).toBe(isExpectedToPass);
});

it.each([
  ['matches', 'colleague', true],
  ['matches', 'outsider', false],
  ['matches', 'inactive', false],
  ['duplicateKeys', 'admin', false],
  ['duplicateKeys', 'outsider', false],
  ['duplicateKeys', 'inactive', false],
] as const)('allows reading %s as the %s: %s', async (collection, role, isExpectedToPass) => {
  const { id } = await createRecord(collection, users.owner, {});

  expect(await isAllowed(getDoc(doc(connectAs(users[role]), collection, id)))).toBe(
    isExpectedToPass,
  );
});

it.each(['matches', 'duplicateKeys'])('refuses a client write to %s', async collection => {
  expect(await canCreate(users.admin, collection, { ownerUserId: users.admin.id })).toBe(false);
});
