import { getBoatTitle } from '../../../../src/domain/boat';
import type { Advert } from '../advert';
import type { FeedFormat, Office } from './FeedFormat';
import { formatTimestamp, getImageType, roundQuantity } from './values';
import { serializeXml } from './xml';

const BOAT_CLASSES = {
  motor: { boat_type: 'Power', boat_category: 'Motor yacht' },
  sail: { boat_type: 'Sail', boat_category: 'Sailing yacht' },
  catamaran: { boat_type: 'Sail', boat_category: 'Catamaran' },
  rib: { boat_type: 'Power', boat_category: 'RIB' },
  other: {},
};
const CONDITIONS = { new: 'New', used: 'Used' };

type Item = [name: string, value: string | number | null | undefined, unit?: string];

function buildItems(...items: Item[]) {
  return {
    item: items
      .filter(([, value]) => value)
      .map(([name, value, unit]) => ({ '@name': name, '@unit': unit, '#': value })),
  };
}

function buildBoatFeatures(advert: Advert) {
  return {
    dimensions: buildItems(
      ['loa', roundQuantity(advert.lengthM, 2), 'metres'],
      ['beam', roundQuantity(advert.beamM, 2), 'metres'],
      ['draft', roundQuantity(advert.draftM, 2), 'metres'],
    ),
    build: buildItems(
      ['year', roundQuantity(advert.year)],
      ['displacement', roundQuantity(advert.displacementKg), 'kgs'],
    ),
    engine: buildItems(
      ['fuel', advert.fuel === 'none' ? null : advert.fuel],
      ['engine_manufacturer', advert.engines],
      ['tankage', roundQuantity(advert.fuelL), 'litres'],
    ),
    accommodation: buildItems(['berths', roundQuantity(advert.berths)]),
  };
}

function buildAdvert(advert: Advert, office: Office) {
  return {
    '@ref': advert.id,
    '@office_id': office.id,
    '@status': advert.status === 'under_offer' ? 'UnderOffer' : 'Available',
    advert_media: {
      media: advert.photoUrls.map((url, index) => ({
        '@type': getImageType(url),
        '@caption': getBoatTitle(advert),
        '@primary': String(index === 0),
        '#': url,
      })),
    },
    advert_features: {
      ...BOAT_CLASSES[advert.type ?? 'other'],
      new_or_used: advert.condition && CONDITIONS[advert.condition],
      vessel_lying: { '@country': advert.location.country, '#': advert.location.town },
      asking_price: {
        '@poa': String(advert.isPriceOnRequest),
        '@currency': 'EUR',
        '@vat_included': advert.vatStatus ? String(advert.vatStatus === 'paid') : undefined,
        '#': roundQuantity(advert.priceEur, 2),
      },
      marketing_descs: {
        marketing_desc: advert.descriptions.map(({ lang, text }) => ({
          '@language': lang,
          '#': text,
        })),
      },
      manufacturer: advert.make,
      model: advert.model,
    },
    boat_features: buildBoatFeatures(advert),
  };
}

function buildOffice(office: Office) {
  return {
    '@id': office.id,
    office_name: office.name,
    email: office.email,
    name: { title: '', forename: '', surname: '' },
    address: office.address,
    town: office.town,
    county: '',
    country: office.country,
    postcode: office.postcode,
    daytime_phone: office.phone,
    evening_phone: '',
    fax: '',
    mobile: '',
    website: '',
  };
}

export const openMarine: FeedFormat = {
  requiredBoatFields: [
    'make',
    'model',
    'type',
    'condition',
    'priceEur',
    'country',
    'englishDescription',
  ],
  requiredOfficeFields: ['name', 'country', 'email'],
  renderFeed: (office, entries) =>
    serializeXml({
      open_marine: {
        '@version': '1.7',
        '@language': 'en',
        '@origin': 'Keelson',
        '@date': formatTimestamp(Date.now()),
        broker: {
          '@code': office.id,
          broker_details: { company_name: office.name },
          offices: { office: buildOffice(office) },
          adverts: { advert: entries.map(({ advert }) => buildAdvert(advert, office)) },
        },
      },
    }),
};
