import { deleteDoc, doc, getDoc } from 'firebase/firestore/lite';
import { createAdmin, createMember, type TestUser } from '../support/factories';
import { createPriceList, createQuote, PRICE_LIST_FIELDS, QUOTE_FIELDS } from '../support/quotes';
import { canCreate, canUpdate, connectAs, isAllowed } from '../support/rules';

const FULL_ACCESS = { read: true, create: true, update: true, delete: true };
const NO_ACCESS = { read: false, create: false, update: false, delete: false };
const READ_ACCESS = { ...NO_ACCESS, read: true };

let users: Record<'admin' | 'owner' | 'colleague' | 'outsider' | 'inactive', TestUser>;

beforeAll(async () => {
  const admin = await createAdmin();
  users = {
    admin,
    owner: await createMember(admin),
    colleague: await createMember(admin),
    outsider: await createAdmin(),
    inactive: await createMember(admin, { active: false, role: 'admin' }),
  };
});

async function measureAccess(caller: TestUser, collection: string, id: string, fields: object) {
  const reference = doc(connectAs(caller), collection, id);
  return {
    read: await isAllowed(getDoc(reference)),
    create: await canCreate(caller, collection, {
      ...fields,
      workgroupId: users.admin.workgroupId,
    }),
    update: await canUpdate(caller, reference.path, { basePriceEur: 1 }),
    delete: await isAllowed(deleteDoc(reference)),
  };
}

it.each([
  ['admin', FULL_ACCESS],
  ['colleague', READ_ACCESS],
  ['outsider', NO_ACCESS],
  ['inactive', NO_ACCESS],
] as const)('gives the %s caller this access to a price list: %j', async (caller, expected) => {
  const { id } = await createPriceList(users.admin);

  expect(await measureAccess(users[caller], 'priceLists', id, PRICE_LIST_FIELDS)).toEqual(expected);
});

it.each([
  ['owner', 'owner', FULL_ACCESS],
  ['admin', 'owner', READ_ACCESS],
  ['colleague', 'owner', READ_ACCESS],
  ['outsider', 'owner', NO_ACCESS],
  ['inactive', 'inactive', NO_ACCESS],
] as const)(
  'gives the %s caller this access to a quote of %s: %j',
  async (caller, owner, expected) => {
    const { id, ownerUserId } = await createQuote(users[owner]);

    expect(
      await measureAccess(users[caller], 'quotes', id, { ...QUOTE_FIELDS, ownerUserId }),
    ).toEqual(expected);
  },
);

it.each([
  ['draft', { discountPct: 50, vatPct: 30 }, true],
  ['draft', { discountPct: 50.5 }, false],
  ['draft', { discountPct: -1 }, false],
  ['draft', { vatPct: 31 }, false],
  ['draft', { lang: 'pt' }, false],
  ['sent', { status: 'accepted' }, true],
  ['sent', { status: 'draft' }, false],
  ['sent', { discountPct: 20 }, false],
] as const)('decides an update of a %s quote to %j: %s', async (status, fields, expected) => {
  const { id } = await createQuote(users.owner, { status });

  expect(await canUpdate(users.owner, `quotes/${id}`, fields)).toBe(expected);
});

it.each([
  ['colleague', true],
  ['inactive', false],
  ['outsider', false],
] as const)('decides a handover to the %s user: %s', async (recipient, expected) => {
  const { id } = await createQuote(users.owner, { status: 'sent' });

  expect(await canUpdate(users.owner, `quotes/${id}`, { ownerUserId: users[recipient].id })).toBe(
    expected,
  );
});
