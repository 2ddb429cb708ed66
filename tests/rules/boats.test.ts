import { deleteDoc, doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';
import { createAdmin, createBoat, createMember, type TestUser } from '../support/factories';
import { canCreate, canUpdate, connectAs, isAllowed } from '../support/rules';

type Caller = 'lister' | 'colleague' | 'admin' | 'outsider' | 'inactive';
let users: Record<Caller, TestUser> & { signedOut: null };

beforeAll(async () => {
  const [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  const [lister, colleague, inactive] = await Promise.all([
    createMember(admin),
    createMember(admin),
    createMember(admin, { active: false }),
  ]);
  users = { admin, outsider, lister, colleague, inactive, signedOut: null };
});

it.each([
  ['lister', { read: true, update: true, delete: true }],
  ['admin', { read: true, update: true, delete: true }],
  ['colleague', { read: true, update: true, delete: false }],
  ['outsider', { read: false, update: false, delete: false }],
  ['inactive', { read: false, update: false, delete: false }],
  ['signedOut', { read: false, update: false, delete: false }],
] as const)('gives the %s caller the access %j', async (caller, expectedAccess) => {
  const { id } = await createBoat(users.lister);
  const reference = doc(connectAs(users[caller]), 'boats', id);

  expect({
    read: await isAllowed(getDoc(reference)),
    update: await isAllowed(updateDoc(reference, { priceEur: 1, updatedAt: serverTimestamp() })),
    delete: await isAllowed(deleteDoc(reference)),
  }).toEqual(expectedAccess);
});

it.each([
  ['lister', 'lister', true],
  ['colleague', 'lister', false],
  ['outsider', 'outsider', false],
  ['inactive', 'inactive', false],
] as const)(
  'decides a create by the %s caller in the name of %s: %s',
  async (caller, lister, expected) => {
    const fields = {
      make: 'Riva',
      status: 'draft',
      workgroupId: users.admin.workgroupId,
      listerUserId: users[lister].id,
    };

    expect(await canCreate(users[caller], 'boats', fields)).toBe(expected);
  },
);

it.each([
  ['outsider', 'available', true],
  ['outsider', 'under_offer', true],
  ['outsider', 'draft', false],
  ['outsider', 'sold', false],
  ['inactive', 'available', false],
  ['signedOut', 'available', false],
] as const)(
  'decides a read by the %s caller of a shared %s boat: %s',
  async (caller, status, expected) => {
    const { id } = await createBoat(users.lister, { status, sharedToMarketplace: true });

    expect(await isAllowed(getDoc(doc(connectAs(users[caller]), 'boats', id)))).toBe(expected);
  },
);

it('refuses an update of a shared boat from another workgroup', async () => {
  const { id } = await createBoat(users.lister, { sharedToMarketplace: true });

  expect(await canUpdate(users.outsider, `boats/${id}`, { priceEur: 1 })).toBe(false);
});

it.each([
  ['another workgroupId', { workgroupId: 'other' }],
  ['another listerUserId', { listerUserId: 'other' }],
  ['an importId', { importId: 'import' }],
  ['an unknown status', { status: 'sunk' }],
  ['a negative price', { priceEur: -1 }],
  ['neither make nor model', { make: '', model: '' }],
  ['a description that is not a map', { description: 'text' }],
  ['31 photos', { photos: Array.from({ length: 31 }, (_, order) => ({ url: 'url', order })) }],
])('refuses an update with %s', async (_description, fields) => {
  const { id } = await createBoat(users.lister);

  expect(await canUpdate(users.admin, `boats/${id}`, fields)).toBe(false);
});

it.each(['encyclopaedia', 'sharedBoatIndex'])(
  'gives an admin no access to %s',
  async collection => {
    expect(await canCreate(users.admin, collection, { make: 'Riva' })).toBe(false);
    expect(await isAllowed(getDoc(doc(connectAs(users.admin), collection, 'id')))).toBe(false);
  },
);
