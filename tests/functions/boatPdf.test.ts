import { adminFirestore } from '../../dev/adminFirestore';
import { uploadFakeMedia } from '../../dev/fakes/createFakeMediaStore';
import { renderBoatIllustration } from '../../dev/seed/renderBoatIllustration';
import { PRINTABLE_RANGES } from '../../functions/src/pdf/TextConverter';
import { createMediaPath } from '../../src/domain/media';
import { generateBoatPdfContract, type BoatPdfRequest } from '../../src/domain/pdfContracts';
import { createBoatWithPhotos } from '../support/boatPhotos';
import { callAs } from '../support/devices';
import {
  createAdmin,
  createBoat,
  createContact,
  createTestId,
  type TestUser,
} from '../support/factories';
import { MISSING_GLYPH, readPdfPages } from '../support/readPdfPages';

let user: TestUser;

beforeAll(async () => {
  user = await createAdmin();
});

async function printBoat(
  { id: boatId }: { id: string },
  options: Partial<BoatPdfRequest> = {},
  caller = user,
) {
  const request = { boatId, documentType: 'brochure', lang: 'en', ...options } as const;
  const { pdfBase64, ...response } = await callAs(caller, generateBoatPdfContract, request);
  const pages = await readPdfPages(pdfBase64);
  const imageCount = atob(pdfBase64).split('/Subtype /Image').length - 1;
  return { ...response, text: pages.join(' '), pageCount: pages.length, imageCount };
}

async function uploadImage(
  { workgroupId }: TestUser,
  directory: 'logo' | `boats/${string}`,
  index = 0,
) {
  const image = await renderBoatIllustration('motor', index);
  return uploadFakeMedia(
    createMediaPath(workgroupId, directory, createTestId(), 'jpg'),
    image.toString('base64'),
  );
}

async function createIllustratedBoat(photoCount: number) {
  const id = createTestId();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, async (_, order) => ({
      url: await uploadImage(user, `boats/${id}`, order),
      order,
    })),
  );
  return createBoat(user, { id, photos, sharedToMarketplace: true });
}

describe.each(['brochure', 'specSheet'] as const)('%s', documentType => {
  it('prints labels, enum values, numbers and the description in the chosen language', async () => {
    const description = { en: 'Well kept', de: 'Sehr gepflegt ⛵' };
    const boat = await createBoat(user, { lengthM: 12.5, fuel: 'petrol', description });

    const { text } = await printBoat(boat, { documentType, lang: 'de' });

    expect(text).toMatch(
      /250\.000 € 12,5 m LÄNGE BESCHREIBUNG Sehr gepflegt TECHNISCHE DATEN.*Benzin.*Seite 1 von 1/,
    );
  });

  it('has one page and no empty section for a boat with no photo or description', async () => {
    const { text, pageCount } = await printBoat(await createBoat(user), { documentType });

    expect(pageCount).toBe(1);
    expect(text).toMatch(
      /^Prestige 420 €250,000 12 m LENGTH SPECIFICATIONS Type Motor TEST YACHTS/,
    );
  });

  it('hides the owner and a price on request', async () => {
    const owner = await createContact(user);
    const boat = await createBoat(user, { ownerContactId: owner.id, isPriceOnRequest: true });

    const { text } = await printBoat(boat, { documentType });

    expect(text).toContain('Price on request');
    expect(text).not.toMatch(/Rossi|250,000/);
  });
});

it('keeps a spec sheet to one page when every text has its maximum length', async () => {
  const text = 'Wide words '.repeat(18);
  const specs = Object.fromEntries(
    Array.from({ length: 100 }, (_, index) => [`${index}${text}`, text]),
  );
  const boat = await createBoat(user, {
    make: text,
    model: text,
    name: text,
    engines: text,
    specs,
    description: { en: text.repeat(50) },
  });

  expect(await printBoat(boat, { documentType: 'specSheet' })).toMatchObject({ pageCount: 1 });
});

it('has a glyph for every character in PRINTABLE_RANGES', async () => {
  const characters = PRINTABLE_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
  );
  const boat = await createBoat(user, { description: { en: characters.join(' ') } });

  const { text } = await printBoat(boat);

  expect(text).toContain('✓ ✔');
  expect(text).not.toContain(MISSING_GLYPH);
});

it('transliterates the letterhead', async () => {
  const broker = await createAdmin({ name: '王伟' });
  await adminFirestore.doc(`workgroups/${broker.workgroupId}`).update({ address: '上海' });

  const { text } = await printBoat(await createBoat(broker), {}, broker);

  expect(text).toMatch(/ShangHai.*WangWei/);
});

it('prints a spec sheet whose texts grow by transliteration', async () => {
  const text = '装 '.repeat(100);
  const boat = await createBoat(user, {
    make: text,
    name: text,
    engines: text.replaceAll(' ', '窗'),
  });

  expect(await printBoat(boat, { documentType: 'specSheet' })).toMatchObject({
    hasTransliteratedText: true,
  });
});

it('follows a brochure’s cover and details with photo pages', async () => {
  expect(await printBoat(await createIllustratedBoat(8))).toMatchObject({
    pageCount: 4,
    imageCount: 8,
    omittedImageCount: 0,
  });
});

it('omits and reports a file that is not an image', async () => {
  const boat = await createBoatWithPhotos(user, ['not an image']);

  expect(await printBoat(boat)).toMatchObject({ imageCount: 0, omittedImageCount: 1 });
});

it('omits and reports a photo outside the boat’s own media directory', async () => {
  const url = await uploadImage(user, 'boats/another-boat');
  const boat = await createBoat(user, { photos: [{ url, order: 0 }] });

  expect(await printBoat(boat)).toMatchObject({ imageCount: 0, omittedImageCount: 1 });
});

it('prints a marketplace boat with the caller’s logo and details, and none of the lister’s', async () => {
  const partner = await createAdmin({ name: 'Claire Dubois' });
  const logoUrl = await uploadImage(partner, 'logo', 1);
  await adminFirestore
    .doc(`workgroups/${partner.workgroupId}`)
    .update({ name: 'Azur Marine', logoUrl });

  const { text, imageCount } = await printBoat(await createIllustratedBoat(1), {}, partner);

  expect(imageCount).toBe(2);
  expect(text).toMatch(/Azur Marine.*Claire Dubois/);
  expect(text).not.toMatch(/Test Yachts|Giulia/i);
});

it.each([
  { sharedToMarketplace: false, status: 'available' },
  { sharedToMarketplace: true, status: 'sold' },
] as const)('refuses another workgroup a boat with %j', async fields => {
  const boat = await createBoat(user, fields);

  await expect(printBoat(boat, {}, await createAdmin())).rejects.toMatchObject({
    code: 'functions/not-found',
  });
});
