import { createDevice } from '../support/devices';
import { createAdmin, createBoat, fetchServerDocument } from '../support/factories';
import { waitUntilSynced } from '../support/TestDevice';

// These literals are what release 1.0 stores on a phone. Every later release must open them.

it('sends a mutation stored in format version 1', async () => {
  const user = await createAdmin();
  const boat = await createBoat(user, { specs: { Hull: 'GRP' } });
  const device = createDevice();
  await device.signIn(user);
  device.storage.entries.set(
    `v1/users/${user.id}/queue/m1`,
    `{"id":"m1","sequenceNumber":1,"title":"Prestige 420","createdAt":1799578800000,"status":"pending","writes":[
      {"kind":"update","collection":"boats","id":"${boat.id}","changes":[
        {"operation":"set","path":["name"],"value":"Alba"},{"operation":"delete","path":["specs","Hull"]}]}]}`,
  );

  await waitUntilSynced(await device.restart());

  expect(await fetchServerDocument(`boats/${boat.id}`)).toEqual(
    expect.objectContaining({ name: 'Alba', specs: {} }),
  );
});

it('opens a cache stored in format version 1 offline', async () => {
  const user = await createAdmin();
  const device = createDevice();
  await device.signIn(user);
  device.isOnline.setValue(false);
  device.storage.entries.set(
    `v1/users/${user.id}/cache/contactBoatLinks/shards/53`,
    `[{"id":"c_b","workgroupId":"${user.workgroupId}","updatedAt":1799578800000,"contactId":"c","boatId":"b","kind":"owns"}]`,
  );

  const { sync } = await device.restart();

  expect(sync.store.getRecords('contactBoatLinks').get('c_b')).toMatchObject({
    contactId: 'c',
    boatId: 'b',
    kind: 'owns',
  });
});
