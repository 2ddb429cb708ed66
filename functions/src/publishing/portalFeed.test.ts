import { assert, property, string } from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { MEDIA_URL } from '../../../dev/config';
import { mediaAdapters } from '../../../dev/functions/mediaAdapters';
import { WORKGROUPS } from '../../../dev/seed/accounts';
import { boatSchema, type Boat } from '../../../src/domain/boat';
import type { PortalFormat } from '../../../src/domain/channel';
import { workgroupSchema } from '../../../src/domain/workgroup';
import { createAdvert } from './advert';
import { createOffice } from './formats/FeedFormat';
import { renderPortalFeed, validateAdvert } from './portalFeed';

const PHOTO_URL = `${MEDIA_URL}/workgroups/tigullio/boats/boat/aaaaaaaaaaaaaaaaaaaa.jpg`;
const office = createOffice(
  workgroupSchema.parse({ ...WORKGROUPS.brokerage, workgroupId: 'tigullio' }),
);

function buildAdvert(overrides: Partial<Boat>) {
  const boat = boatSchema.parse({
    id: 'boat',
    workgroupId: 'tigullio',
    make: 'Prestige',
    model: '420',
    type: 'motor',
    condition: 'used',
    status: 'available',
    priceEur: 248_123,
    location: { town: 'Lavagna', country: 'IT' },
    description: { en: 'One owner' },
    photos: [{ url: PHOTO_URL, order: 0 }],
    ...overrides,
  });
  return createAdvert(boat, mediaAdapters.mediaBucket);
}

function renderBoat(format: PortalFormat, overrides: Partial<Boat>): string {
  return (
    renderPortalFeed(format, office, [{ advert: buildAdvert(overrides), modifiedAt: 0 }]) ?? ''
  );
}

describe.each(['nautix', 'openMarine'] as const)('%s', format => {
  it.each([
    [`42' "Fly"`, '42&#39; &quot;Fly&quot;'],
    ['A & B <b>', 'A &amp; B &lt;b&gt;'],
    ['R&D; &nbsp; &amp;', 'R&amp;D; &amp;nbsp; &amp;amp;'],
    ['a\u0000\u001B\uFFFF\uD800b', 'ab'],
    ['Яхта 🛥️', 'Яхта 🛥️'],
  ])('writes the text %j as %j', (model, expected) => {
    expect(renderBoat(format, { model })).toContain(`<model>${expected}</model>`);
  });

  it('is well-formed for any text', () => {
    const hasWellFormedFeed = (text: string) =>
      XMLValidator.validate(
        renderBoat(format, {
          make: `"<&${text}`,
          engines: text,
          description: { en: `]]>${text}` },
        }),
      ) === true;

    assert(property(string({ unit: 'binary-ascii' }), hasWellFormedFeed), { seed: 1 });
  });

  it('omits a price that is on request', () => {
    expect(renderBoat(format, { isPriceOnRequest: true })).not.toContain('248123');
  });

  it('omits a photo from outside the media directory of the boat', () => {
    const photos = [{ url: PHOTO_URL.replace('tigullio', 'azur'), order: 0 }];

    expect(renderBoat(format, { photos })).not.toContain('azur');
  });

  it('omits a boat that lacks a required field', () => {
    expect(renderBoat(format, { model: '\u0001' })).not.toContain('<advert ');
  });

  it('renders no feed for an office with no email', () => {
    expect(renderPortalFeed(format, { ...office, email: '' }, [])).toBeNull();
  });
});

it.each<[PortalFormat, Partial<Boat>, string]>([
  ['nautix', {}, 'modified="1970-01-01T00:00:00+00:00"'],
  ['nautix', { isPriceOnRequest: true }, '<price type="on-request"></price>'],
  ['nautix', { status: 'under_offer' }, '<sale_status>under-offer</sale_status>'],
  ['nautix', { lengthM: 12.192, draftM: 0 }, '<dimensions><loa unit="m">12.19</loa></dimensions>'],
  ['openMarine', {}, `primary="true">${PHOTO_URL}</media>`],
  [
    'openMarine',
    { isPriceOnRequest: true },
    '<asking_price poa="true" currency="EUR"></asking_price>',
  ],
  ['openMarine', { status: 'under_offer' }, 'status="UnderOffer"'],
  ['openMarine', { lengthM: 13 }, '<item name="loa" unit="metres">13</item>'],
])('renders in %s a boat with %j as %s', (format, overrides, expected) => {
  expect(renderBoat(format, overrides)).toContain(expected);
});

it.each<[PortalFormat, Partial<Boat>, string[]]>([
  ['nautix', { condition: null, priceEur: null }, ['condition', 'priceEur']],
  ['nautix', { location: { town: 'Lavagna', country: '' } }, ['country']],
  ['nautix', { type: 'other' }, ['type']],
  ['openMarine', { make: '', description: { it: 'Bella' } }, ['make', 'englishDescription']],
])('reports for %s that a boat with %j lacks %j', (format, overrides, missingFields) => {
  expect(validateAdvert(format, office, buildAdvert(overrides))).toEqual({
    error: 'missingFields',
    missingFields,
  });
});
