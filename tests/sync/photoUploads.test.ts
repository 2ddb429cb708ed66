import { EMPTY_BOAT_INPUT } from '../../src/domain/boat';
import { createBoat, deleteBoat } from '../../src/services/boats';
import { PhotoUploadQueue } from '../../src/services/PhotoUploadQueue';
import { createBoatWithPhotos, fetchFileContents, fetchPhotoContents } from '../support/boatPhotos';
import { registerCleanup } from '../support/cleanup';
import { createDevice } from '../support/devices';
import { createAdmin, createMember, type TestUser } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

async function startUploader(user: TestUser) {
  const device = createDevice();
  const session = await device.signIn(user);
  const queue = new PhotoUploadQueue(session, device.adapters);
  await queue.start();
  registerCleanup(() => Promise.resolve(queue.stop()));
  const addPhotos = (boatId: string, ...contents: string[]) =>
    queue.addPhotos(
      boatId,
      contents.map(content =>
        device.fileStore.addFile('a.jpg', 'image/jpeg', Buffer.from(content)),
      ),
    );
  return { device, session, queue, addPhotos };
}

it('keeps the photos of two people who add them at once', async () => {
  const user = await createAdmin();
  const { id } = await createBoatWithPhotos(user, ['bow']);
  const [first, second] = await Promise.all([
    startUploader(user),
    startUploader(await createMember(user)),
  ]);

  await Promise.all([first.addPhotos(id, 'cabin'), second.addPhotos(id, 'deck')]);

  await waitUntil(async () =>
    expect((await fetchPhotoContents(id)).sort()).toEqual(['bow', 'cabin', 'deck']),
  );
});

it('uploads the photos of a boat that was created offline, in the order picked', async () => {
  const { device, session, addPhotos } = await startUploader(await createAdmin());
  device.isOnline.setValue(false);
  const boatId = await createBoat(session, { ...EMPTY_BOAT_INPUT, make: 'Riva' });
  await addPhotos(boatId, 'stern', 'bow', 'deck');

  device.isOnline.setValue(true);

  await waitUntil(async () =>
    expect(await fetchPhotoContents(boatId)).toEqual(['stern', 'bow', 'deck']),
  );
});

it('keeps a photo on the phone when a colleague has filled the boat meanwhile', async () => {
  const user = await createAdmin();
  const { id } = await createBoatWithPhotos(user, Array<string>(29).fill('bow'));
  const [offline, online] = await Promise.all([
    startUploader(user),
    startUploader(await createMember(user)),
  ]);
  offline.device.isOnline.setValue(false);
  await offline.addPhotos(id, 'cabin');
  await online.addPhotos(id, 'deck');
  await waitUntil(async () => expect(await fetchPhotoContents(id)).toHaveLength(30));

  offline.device.isOnline.setValue(true);

  await waitUntil(() =>
    expect(offline.queue.uploads.getValue()).toMatchObject([{ status: 'failed' }]),
  );
});

it('discards the waiting photos of a deleted boat', async () => {
  const user = await createAdmin();
  const { id } = await createBoatWithPhotos(user, []);
  const { device, session, queue, addPhotos } = await startUploader(user);
  device.isOnline.setValue(false);
  await addPhotos(id, 'bow');
  for (const boat of session.sync.store.getRecords('boats').values())
    await deleteBoat(session, boat);

  device.isOnline.setValue(true);

  await waitUntil(() => expect(queue.uploads.getValue()).toEqual([]));
});

it('removes the file of a photo that is cancelled during its transfer', async () => {
  const user = await createAdmin();
  const { id } = await createBoatWithPhotos(user, []);
  const { device, queue, addPhotos } = await startUploader(user);
  const originalStore = { ...device.adapters.mediaStore };
  const uploadedFiles: { url: string }[] = [];
  device.adapters.mediaStore.upload = async (file, path) => {
    const url = await originalStore.upload(file, path);
    uploadedFiles.push({ url });
    await Promise.all(queue.uploads.getValue().map(upload => queue.cancelUpload(upload)));
    return url;
  };

  await addPhotos(id, 'bow');

  await waitUntil(async () => expect(await fetchFileContents(uploadedFiles)).toEqual([null]));
  expect(await fetchPhotoContents(id)).toEqual([]);
});
