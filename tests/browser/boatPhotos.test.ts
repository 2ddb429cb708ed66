import { startLongPress } from '../../dev/touch';
import { createBoatWithPhotos, fetchPhotoContents } from '../support/boatPhotos';
import { openPreview } from '../support/browser';
import { createAdmin } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

async function openBoatScreen(name: 'BoatPhotos' | 'BoatDetail') {
  const user = await createAdmin();
  const { id: boatId } = await createBoatWithPhotos(user, ['bow', 'cabin', 'deck']);
  return { boatId, page: await openPreview(user, { name, params: { boatId } }) };
}

it('makes a photo the cover when it is dragged to the first position', async () => {
  const { boatId, page } = await openBoatScreen('BoatPhotos');

  const touch = await startLongPress(page, page.getByRole('button', { name: 'Photo 3 of 3' }));
  await touch.moveTo({ x: 60 });
  await touch.release();

  await waitUntil(async () =>
    expect(await fetchPhotoContents(boatId)).toEqual(['deck', 'bow', 'cabin']),
  );
  expect(await page.getByRole('dialog').count()).toBe(0);
});

it('opens the full-screen viewer at the photo that the gallery shows', async () => {
  const { page } = await openBoatScreen('BoatDetail');

  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();

  const viewedPhoto = page.getByRole('dialog').getByLabel('Photo 2 of 3');
  await waitUntil(async () =>
    expect(await viewedPhoto.boundingBox()).toMatchObject({ x: 0, width: 390 }),
  );
});
