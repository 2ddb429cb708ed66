import { Timestamp } from 'firebase-admin/firestore';
import { adminFirestore } from '../../dev/adminFirestore';
import { addUpdatedAt } from '../../functions/src/shared/records';
import type { Session } from '../../src/services/session/Session';
import { createDevice } from '../support/devices';
import { createAdmin, createBoat, fetchServerRecords } from '../support/factories';
import { silenceWarnings } from '../support/silenceWarnings';
import { waitUntilSynced, type TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

beforeEach(silenceWarnings);

function listBoatNames(session: Session): string[] {
  return [...session.sync.store.getRecords('boats').values()].map(boat => boat.name).sort();
}

function replaceStoredValues(device: TestDevice, keyPattern: RegExp, value: string): void {
  [...device.storage.entries.keys()]
    .filter(key => keyPattern.test(key))
    .forEach(key => device.storage.entries.set(key, value));
}

async function restartAndSync(device: TestDevice): Promise<Session> {
  const session = await device.restart();
  await waitUntilSynced(session);
  return session;
}

async function syncOneBoat() {
  const user = await createAdmin();
  const boat = await createBoat(user, { name: 'Alba' });
  const device = createDevice();
  return {
    user,
    device,
    session: await device.signIn(user),
    boatReference: adminFirestore.doc(`boats/${boat.id}`),
  };
}

it("shows another client's change live", async () => {
  const { session, boatReference } = await syncOneBoat();

  await boatReference.update(addUpdatedAt({ name: 'Mistral' }));

  await waitUntil(() => expect(listBoatNames(session)).toEqual(['Mistral']));
});

it("shows another client's delete live", async () => {
  const { session, boatReference } = await syncOneBoat();

  await boatReference.delete();

  await waitUntil(() => expect(listBoatNames(session)).toEqual([]));
});

it('receives a change made while the app was closed', async () => {
  const { device, boatReference } = await syncOneBoat();
  await device.sessionManager.dispose();

  await boatReference.update(addUpdatedAt({ name: 'Mistral' }));

  expect(listBoatNames(await restartAndSync(device))).toEqual(['Mistral']);
});

it('receives a delete made while the app was closed', async () => {
  const { device, boatReference } = await syncOneBoat();
  await device.sessionManager.dispose();

  await boatReference.delete();
  const session = await device.restart();

  await waitUntil(() => expect(listBoatNames(session)).toEqual([]));
});

it('receives a write that commits after one with a later updatedAt', async () => {
  const { user, device, session, boatReference } = await syncOneBoat();
  const { writeTime } = await boatReference.update(addUpdatedAt({ name: 'Newest' }));
  await waitUntil(() => expect(listBoatNames(session)).toEqual(['Newest']));
  await device.sessionManager.dispose();

  await adminFirestore.collection('boats').add({
    workgroupId: user.workgroupId,
    name: 'Late',
    updatedAt: Timestamp.fromMillis(writeTime.toMillis() - 1_000),
  });

  expect(listBoatNames(await restartAndSync(device))).toEqual(['Late', 'Newest']);
});

it('keeps a record that was created again after its tombstone', async () => {
  const { user, device, boatReference } = await syncOneBoat();
  await device.sessionManager.dispose();
  await boatReference.delete();
  await waitUntil(async () => expect(await fetchServerRecords('tombstones', user)).toHaveLength(1));

  await createBoat(user, { id: boatReference.id, name: 'Restored' });

  expect(listBoatNames(await restartAndSync(device))).toEqual(['Restored']);
});

it('drops a deleted record whose tombstone has expired', async () => {
  const { user, device, boatReference } = await syncOneBoat();
  await device.sessionManager.dispose();
  await boatReference.delete();
  await waitUntil(() =>
    adminFirestore
      .doc(`tombstones/${user.workgroupId}_boats_${boatReference.id}`)
      .delete({ exists: true }),
  );

  replaceStoredValues(device, /\/cursor$/, String(Date.parse('2020-01-01')));

  expect(listBoatNames(await restartAndSync(device))).toEqual([]);
});

it.each(['{"truncated', '{}', '[null]'])(
  'reloads a collection whose stored value is %s',
  async corruptValue => {
    const { device, boatReference } = await syncOneBoat();
    await device.sessionManager.dispose();
    await boatReference.update({ updatedAt: Timestamp.fromDate(new Date('2020-01-01')) });

    replaceStoredValues(device, /\/boats\/shards\//, corruptValue);

    expect(listBoatNames(await restartAndSync(device))).toEqual(['Alba']);
  },
);

describe('with an edit queued offline', () => {
  async function queueRename() {
    const context = await syncOneBoat();
    context.device.isOnline.setValue(false);
    await context.session.sync.enqueueMutation('Alba', [
      {
        kind: 'update',
        collection: 'boats',
        id: context.boatReference.id,
        changes: [{ operation: 'set', path: ['name'], value: 'Queued' }],
      },
    ]);
    await context.device.sessionManager.dispose();
    context.device.isOnline.setValue(true);
    return context;
  }

  it('still sends the edit when the cache is corrupt', async () => {
    const { user, device } = await queueRename();

    replaceStoredValues(device, /\/cache\//, 'corrupt');
    await restartAndSync(device);

    expect(await fetchServerRecords('boats', user)).toMatchObject([{ name: 'Queued' }]);
  });

  it('reports the edit as lost when its own entry is corrupt', async () => {
    const { device } = await queueRename();

    replaceStoredValues(device, /\/queue\//, 'corrupt');
    const { sync } = await device.restart();

    expect(sync.queue.mutations.getValue()).toMatchObject([{ status: 'rejected' }]);
  });
});
