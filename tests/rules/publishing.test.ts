import { deleteDoc, doc, getDoc } from 'firebase/firestore/lite';
import { createAdmin, createMember, createRecord, type TestUser } from '../support/factories';
import { canCreate, canUpdate, connectAs, isAllowed } from '../support/rules';

let admin: TestUser;
let callers: Record<string, TestUser | null>;

beforeAll(async () => {
  admin = await createAdmin();
  callers = {
    admin,
    member: await createMember(admin),
    inactiveAdmin: await createMember(admin, { role: 'admin', active: false }),
    otherWorkgroup: await createAdmin(),
    signedOut: null,
  };
});

describe.each([
  ['channels', ['admin', 'member']],
  ['listings', ['admin', 'member']],
  ['boatInterest', ['admin', 'member']],
  ['apiKeys', ['admin']],
  ['apiKeyHashes', []],
  ['portalCredentials', []],
  ['portalUploads', []],
  ['websiteVisitors', []],
  ['websiteRequests', []],
])('%s', (collection, expectedReaders) => {
  let path: string;

  beforeAll(async () => {
    path = `${collection}/${(await createRecord(collection, admin, {})).id}`;
  });

  it(`is readable only by ${JSON.stringify(expectedReaders)}`, async () => {
    const readers = [];
    for (const [name, user] of Object.entries(callers)) {
      if (await isAllowed(getDoc(doc(connectAs(user), path)))) readers.push(name);
    }

    expect(readers).toEqual(expectedReaders);
  });

  it('is not writable, even by an admin', async () => {
    expect(await canCreate(admin, collection, {})).toBe(false);
    expect(await canUpdate(admin, path, { state: 'synced' })).toBe(false);
    expect(await isAllowed(deleteDoc(doc(connectAs(admin), path)))).toBe(false);
  });
});
