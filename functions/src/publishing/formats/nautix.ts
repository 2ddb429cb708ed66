import { hash } from 'node:crypto';
import type { Advert, FeedEntry } from '../advert';
import type { FeedFormat, Office } from './FeedFormat';
import { formatTimestamp, getImageType, roundQuantity } from './values';
import { serializeXml } from './xml';

const MAX_DIMENSION_M = 460;
const YEAR_RANGE = { minimum: 1700, maximum: 2200 };
const BOAT_TYPES = {
  motor: 'power-yacht',
  sail: 'sail-yacht',
  catamaran: 'sail-catamaran',
  rib: 'inflatable-rib',
  other: undefined,
};
const FUELS = {
  diesel: 'diesel',
  petrol: 'gasoline',
  electric: 'electric',
  hybrid: 'hybrid',
  none: undefined,
};
const VAT_STATUSES = { paid: 'paid', not_paid: 'not-paid' };

function buildLength(meters: number | null) {
  const value = roundQuantity(meters, 2, MAX_DIMENSION_M);
  return value && { '@unit': 'm', '#': value };
}

function buildTank(liters: number | null) {
  const volume = roundQuantity(liters);
  return volume && { '@unit': 'l', '@volume': volume, '#': 'true' };
}

function buildBoatData(advert: Advert) {
  const year = roundQuantity(advert.year, 0, YEAR_RANGE.maximum);
  const displacement = roundQuantity(advert.displacementKg);
  const berthCount = roundQuantity(advert.berths);
  return {
    boat_types: { type: { '@primary': 'true', '#': BOAT_TYPES[advert.type ?? 'other'] } },
    manufacturer: advert.make || undefined,
    model: advert.model,
    boat_name: advert.name || undefined,
    year_built: year && year >= YEAR_RANGE.minimum ? year : undefined,
    dimensions: {
      loa: buildLength(advert.lengthM),
      beam: buildLength(advert.beamM),
      draught: buildLength(advert.draftM),
      displacement: displacement && { '@unit': 'kg', '#': displacement },
    },
    accommodation: berthCount && { berths: { '@total': berthCount } },
    drive: advert.fuel === 'none' ? { no_engine: 'true' } : undefined,
    tanks: { freshwater: buildTank(advert.waterL), fuel: buildTank(advert.fuelL) },
  };
}

function buildSaleData(advert: Advert) {
  return {
    sale_class: advert.condition,
    sale_status: advert.status === 'under_offer' ? 'under-offer' : undefined,
    price: advert.isPriceOnRequest
      ? { '@type': 'on-request' }
      : { '@type': 'fixed', '@currency': 'EUR', '#': roundQuantity(advert.priceEur, 2) },
    vat: { '@status': advert.vatStatus ? VAT_STATUSES[advert.vatStatus] : 'unknown' },
    location: { '@country': advert.location.country, '#': advert.location.town },
  };
}

function buildAdvert({ advert, modifiedAt }: FeedEntry, office: Office) {
  const texts = advert.descriptions.map(({ lang, text }) => ({ '@language': lang, '#': text }));
  const engine = { model: advert.engines || undefined, fuel: FUELS[advert.fuel ?? 'none'] };
  return {
    '@id': advert.id,
    '@purpose': 'sale',
    '@type': 'boat',
    '@status': 'active',
    '@modified': formatTimestamp(modifiedAt),
    advert_data: {
      office_id: office.id,
      marketing_description: texts.length > 0 ? { text: texts } : undefined,
    },
    sale_data: buildSaleData(advert),
    boat_data: buildBoatData(advert),
    engine_data: engine.model || engine.fuel ? { engine } : undefined,
    media: {
      // With `non-strict`, `md5` only signals a change, and the file at a URL never changes.
      '@validation': 'non-strict',
      images: {
        image: advert.photoUrls.map(url => ({
          '@type': getImageType(url),
          '@md5': hash('md5', url),
          '#': url,
        })),
      },
    },
  };
}

function buildOffice(office: Office) {
  return {
    '@id': office.id,
    office_name: office.name,
    address: office.address,
    town: office.town,
    postcode: office.postcode || undefined,
    country: office.country,
    email: office.email,
    phones: { phone: { '@type': 'fixed', '#': office.phone } },
  };
}

export const nautix: FeedFormat = {
  requiredBoatFields: ['model', 'type', 'condition', 'priceEur', 'country'],
  requiredOfficeFields: ['name', 'address', 'town', 'country', 'email', 'phone'],
  renderFeed: (office, entries) =>
    serializeXml({
      nautix: {
        '@xmlns': 'https://nautix.nautic-network.org/v1.4/',
        '@version': '1.4',
        '@origin': 'Keelson',
        '@date': formatTimestamp(Date.now()),
        account: {
          '@status': 'active',
          account_name: office.name,
          offices: { office: buildOffice(office) },
          adverts: {
            '@count': entries.length,
            advert: entries.map(entry => buildAdvert(entry, office)),
          },
        },
      },
    }),
};
