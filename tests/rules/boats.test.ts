import { doc, getDoc } from 'firebase/firestore/lite';
import { createCallers, type Callers } from '../support/callers';
import { createBoat } from '../support/factories';
import { canCreate, canUpdate, connectAs, isAllowed } from '../support/rules';

let callers: Callers;

beforeAll(async () => {
  callers = await createCallers();
});

it("refuses a create in another workgroup in the caller's own name", async () => {
  const fields = {
    make: 'Riva',
    status: 'draft',
    workgroupId: callers.owner.workgroupId,
    listerUserId: callers.otherWorkgroup.id,
  };

  expect(await canCreate(callers.otherWorkgroup, 'boats', fields)).toBe(false);
});

it.each([
  ['otherWorkgroup', 'available', true],
  ['otherWorkgroup', 'under_offer', true],
  ['otherWorkgroup', 'draft', false],
  ['otherWorkgroup', 'sold', false],
  ['inactive', 'available', false],
  ['signedOut', 'available', false],
] as const)(
  'decides a read by the %s caller of a shared %s boat: %s',
  async (caller, status, expected) => {
    const { id } = await createBoat(callers.owner, { status, sharedToMarketplace: true });

    expect(await isAllowed(getDoc(doc(connectAs(callers[caller]), 'boats', id)))).toBe(expected);
  },
);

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
  const { id } = await createBoat(callers.owner);

  expect(await canUpdate(callers.admin, `boats/${id}`, fields)).toBe(false);
});
