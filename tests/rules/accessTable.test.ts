import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { readFileSync } from 'node:fs';
import { adminFirestore } from '../../dev/adminFirestore';
import {
  createCallers,
  listAllowedCallers,
  type CallerName,
  type Callers,
} from '../support/callers';
import { createBoat, createTestId } from '../support/factories';
import { connectAs, isAllowed } from '../support/rules';
import { ACCESS_TABLE, OPERATIONS, type Operation } from './accessTable';
import { createFixture } from './createFixture';

/** Documents that have neither `workgroupId` nor `updatedAt`. */
const UNSCOPED_COLLECTIONS = ['mutations', 'messages'];

let callers: Callers;
let sharedBoatId: string;

beforeAll(async () => {
  callers = await createCallers();
  sharedBoatId = (await createBoat(callers.otherWorkgroup, { sharedToMarketplace: true })).id;
  for (const { id } of [callers.owner, callers.inactive]) {
    await adminFirestore
      .doc(`conversations/${id}`)
      .set({ kind: 'direct', memberIds: [id, callers.otherWorkgroup.id] });
  }
});

async function performOperation(
  name: string,
  operation: Operation,
  callerName: CallerName,
): Promise<unknown> {
  // The inactive caller gets a document of their own. Their own profile has a test below.
  const owner = callerName === 'inactive' && name !== 'users' ? callers.inactive : callers.owner;
  const { collectionPath, id, fields, changes, listFilters } = createFixture(name, {
    owner,
    sharedBoatId,
    externalUser: callers.otherWorkgroup,
  });
  const firestore = connectAs(callers[callerName]);
  const { workgroupId } = owner;
  const scopeFields = UNSCOPED_COLLECTIONS.includes(name)
    ? {}
    : { workgroupId, updatedAt: serverTimestamp() };

  if (operation === 'list')
    return getDocs(query(collection(firestore, collectionPath), ...listFilters));
  if (operation === 'create') {
    const reference = doc(
      firestore,
      collectionPath,
      name === 'networkOffers' ? id : createTestId(),
    );
    await adminFirestore.doc(reference.path).delete();
    return setDoc(reference, {
      ...fields,
      ...scopeFields,
      ...(name === 'messages' && { sentAt: serverTimestamp() }),
    });
  }

  const reference = doc(firestore, collectionPath, id);
  await adminFirestore.doc(reference.path).set({ workgroupId, ...fields }, { merge: true });
  if (operation === 'get') return getDoc(reference);
  return operation === 'update'
    ? updateDoc(reference, { ...changes, ...scopeFields })
    : deleteDoc(reference);
}

describe.each(Object.entries(ACCESS_TABLE))('%s', (name, expectedCallers) => {
  it.each(OPERATIONS)('allows %s to exactly the callers in the table', async operation => {
    const allowedCallers = await listAllowedCallers(callerName =>
      isAllowed(performOperation(name, operation, callerName)),
    );

    expect(allowedCallers).toEqual(expectedCallers[OPERATIONS.indexOf(operation)]);
  });
});

it('lets an inactive user read their own profile', async () => {
  expect(
    await isAllowed(getDoc(doc(connectAs(callers.inactive), 'users', callers.inactive.id))),
  ).toBe(true);
});

it('has a table row for every collection in the rules', () => {
  const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match .*\/(\w+)\/\{\w+\} \{/g);

  expect([...matches].map(match => match[1] ?? '').filter(name => !(name in ACCESS_TABLE))).toEqual(
    [],
  );
});
