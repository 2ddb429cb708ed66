import { adminFirestore } from '../../dev/adminFirestore';
import { MEDIA_URL } from '../../dev/config';
import { mediaAdapters } from '../../dev/functions/mediaAdapters';
import { removeUnusedPhotos } from '../../functions/src/media/removeUnusedPhotos';
import { signMediaRemovalContract, signMediaUploadContract } from '../../src/domain/media';
import { createSignedUrlMediaStore } from '../../src/services/device/createSignedUrlMediaStore';
import { getErrorCode } from '../../src/services/errors';
import { createBoatWithPhotos, fetchFileContents } from '../support/boatPhotos';
import { callAs, createDevice } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createMember,
  createTestId,
  type TestUser,
} from '../support/factories';
import { waitUntil } from '../support/waitUntil';

let admin: TestUser;
let member: TestUser;
let outsider: TestUser;
let inactiveUser: TestUser;
let boatDirectory: string;

beforeAll(async () => {
  [admin, outsider] = await Promise.all([createAdmin(), createAdmin()]);
  member = await createMember(admin);
  inactiveUser = await createMember(admin, { active: false });
  boatDirectory = `boats/${(await createBoat(admin)).id}`;
});

function createPath(directory: string, fileName = `${createTestId()}.jpg`): string {
  return `workgroups/${admin.workgroupId}/${directory}/${fileName}`;
}

/** Resolves to `signed` or to the error code. */
function requestUpload(user: TestUser | null, path: string, overrides = {}): Promise<string> {
  const request = { path, contentType: 'image/jpeg', sizeBytes: 100, ...overrides };
  return callAs(user, signMediaUploadContract, request).then(() => 'signed', getErrorCode);
}

function requestRemoval(user: TestUser | null, url: string): Promise<string> {
  return callAs(user, signMediaRemovalContract, { url }).then(() => 'signed', getErrorCode);
}

describe('signing', () => {
  it.each<[string, string, () => [TestUser | null, string]]>([
    ['signed', 'a member, for a boat', () => [member, boatDirectory]],
    ['signed', 'a member, for their own attachments', () => [member, `chat/${member.id}`]],
    ['signed', 'an admin, for the logo', () => [admin, 'logo']],
    ['permission-denied', 'a member, for the logo', () => [member, 'logo']],
    [
      'permission-denied',
      "an admin, for a member's attachments",
      () => [admin, `chat/${member.id}`],
    ],
    ['permission-denied', 'another workgroup', () => [outsider, boatDirectory]],
    ['permission-denied', 'an inactive user', () => [inactiveUser, boatDirectory]],
    ['unauthenticated', 'a signed-out caller', () => [null, boatDirectory]],
  ])('answers %s to %s', async (expected, _description, getArguments) => {
    const [user, directory] = getArguments();
    const path = createPath(directory);

    expect(await requestUpload(user, path)).toBe(expected);
    expect(await requestRemoval(user, `${MEDIA_URL}/${path}`)).toBe(expected);
  });

  it.each([
    [{ sizeBytes: 20_971_520 }, 'signed'],
    [{ sizeBytes: 20_971_521 }, 'invalid-argument'],
    [{ contentType: 'text/html' }, 'invalid-argument'],
  ])('answers an upload with %j with %s', async (overrides, expected) => {
    expect(await requestUpload(member, createPath(boatDirectory), overrides)).toBe(expected);
  });

  it.each([
    ['signed', 'an attachment', () => `chat/${member.id}`],
    ['invalid-argument', 'a photo', () => boatDirectory],
  ])('answers %s to a PDF as %s', async (expected, _description, getDirectory) => {
    const path = createPath(getDirectory(), `${createTestId()}.pdf`);

    expect(await requestUpload(member, path, { contentType: 'application/pdf' })).toBe(expected);
  });

  it('refuses a file id that is short enough to guess', async () => {
    expect(await requestUpload(member, createPath(boatDirectory, '1.jpg'))).toBe(
      'invalid-argument',
    );
  });

  it("refuses an upload under the id of another workgroup's boat", async () => {
    const { id } = await createBoat(outsider);

    expect(await requestUpload(member, createPath(`boats/${id}`))).toBe('not-found');
  });

  it('uploads and removes a file through the release MediaStore', async () => {
    const device = createDevice();
    await device.signIn(member);
    const mediaStore = createSignedUrlMediaStore(device.backend);
    // The development server decodes a request body as base64.
    const file = {
      uri: `data:,${btoa('bow')}`,
      name: 'a.jpg',
      contentType: 'image/jpeg',
      sizeBytes: 0,
    };

    const url = await mediaStore.upload(file, createPath(boatDirectory));
    expect(await fetchFileContents([{ url }])).toEqual(['bow']);

    await mediaStore.remove(url);
    expect(await fetchFileContents([{ url }])).toEqual([null]);
  });
});

describe('unused photos', () => {
  const { mediaBucket } = mediaAdapters;

  it('removes only the file of a removed photo, also when the event is delivered again', async () => {
    const before = await createBoatWithPhotos(admin, ['bow', 'stern']);
    const photos = before.photos.slice(1);

    await adminFirestore.doc(`boats/${before.id}`).update({ photos });
    await waitUntil(async () => expect(await fetchFileContents(before.photos)).toContain(null));
    await removeUnusedPhotos(mediaBucket, before, { ...before, photos });

    expect(await fetchFileContents(before.photos)).toEqual([null, 'stern']);
  });

  it('keeps a photo that was restored before the event arrived', async () => {
    const boat = await createBoatWithPhotos(admin, ['bow']);

    await removeUnusedPhotos(mediaBucket, boat, { ...boat, photos: [] });

    expect(await fetchFileContents(boat.photos)).toEqual(['bow']);
  });

  it("keeps another boat's file that a deleted boat referred to", async () => {
    const boat = await createBoatWithPhotos(admin, ['bow']);

    await removeUnusedPhotos(mediaBucket, { ...boat, id: createTestId() }, null);

    expect(await fetchFileContents(boat.photos)).toEqual(['bow']);
  });

  it("keeps another workgroup's file that a deleted boat referred to", async () => {
    const boat = await createBoatWithPhotos(outsider, ['bow']);

    await removeUnusedPhotos(mediaBucket, { ...boat, workgroupId: admin.workgroupId }, null);

    expect(await fetchFileContents(boat.photos)).toEqual(['bow']);
  });
});
