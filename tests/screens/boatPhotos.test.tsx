import { screen } from '@testing-library/react-native';
import { createBoatWithPhotos, fetchPhotoContents } from '../support/boatPhotos';
import { createAdmin } from '../support/factories';
import { launchApp, pressButton, renderApp } from '../support/renderApp';
import { silenceWarnings } from '../support/silenceWarnings';
import type { TestDevice } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

const LIMIT_MESSAGE = 'A boat can have up to 30 photos. Remove one to add another.';

async function openPhotos(contents: string[]) {
  const user = await createAdmin();
  const { id: boatId } = await createBoatWithPhotos(user, contents);
  const route = { name: 'BoatPhotos', params: { boatId } } as const;
  const device = await renderApp(user, route);
  const expectServerPhotos = (expectedContents: string[]) =>
    waitUntil(async () => expect(await fetchPhotoContents(boatId)).toEqual(expectedContents));
  return { device, route, expectServerPhotos };
}

async function pickPhotos(device: TestDevice, ...contents: string[]) {
  const files = contents.map(content =>
    device.fileStore.addFile('photo.jpg', 'image/jpeg', Buffer.from(content)),
  );
  device.photoPickerResult = { status: 'picked', files };
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

it('keeps an offline photo across a restart and uploads it on reconnection', async () => {
  const { device, route, expectServerPhotos } = await openPhotos([]);
  device.isOnline.setValue(false);
  await pickPhotos(device, 'bow');
  await screen.findByText('Not uploaded');

  await screen.unmountAsync();
  launchApp(device, route);
  await screen.findByText('Not uploaded');
  await expectServerPhotos([]);
  device.isOnline.setValue(true);

  await expectServerPhotos(['bow']);
});

it('marks a failed upload and sends it on Retry', async () => {
  silenceWarnings();
  const { device, expectServerPhotos } = await openPhotos([]);
  jest.spyOn(device.adapters.mediaStore, 'upload').mockRejectedValueOnce(new Error('status 503'));
  await pickPhotos(device, 'bow');
  await screen.findByText('Not uploaded');

  await pressButton('Retry');

  await expectServerPhotos(['bow']);
});

it('adds the 30th photo and refuses the 31st with a message', async () => {
  const contents = Array<string>(29).fill('bow');
  const { device, expectServerPhotos } = await openPhotos(contents);

  await pickPhotos(device, 'cabin', 'deck');

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  await expectServerPhotos([...contents, 'cabin']);
});

it('refuses a photo over 20 MB with a message', async () => {
  const { device } = await openPhotos([]);

  await pickPhotos(device, 'x'.repeat(20_971_521));

  expect(await screen.findByText('Photos over 20 MB weren’t added.')).toBeOnTheScreen();
});

it('links to the system settings when camera access is denied', async () => {
  const { device } = await openPhotos([]);
  device.photoPickerResult = { status: 'denied' };

  await pressButton('Add photos');
  await pressButton('Take a photo');
  await pressButton('Open settings');

  await waitUntil(() => expect(device.openedUrls).toEqual(['app-settings:']));
});

it('makes a photo the cover', async () => {
  const { expectServerPhotos } = await openPhotos(['bow', 'cabin', 'deck']);

  await pressButton('Photo 3 of 3');
  await pressButton('Use as cover');

  await expectServerPhotos(['deck', 'bow', 'cabin']);
});

it('removes a photo after confirmation', async () => {
  const { expectServerPhotos } = await openPhotos(['bow', 'cabin']);

  await pressButton('Photo 1 of 2');
  await pressButton('Remove photo');
  await pressButton('Delete');

  await expectServerPhotos(['cabin']);
});
