import { getBoatTitle } from '../../../src/domain/boat';
import type { Locale } from '../../../src/domain/locale';
import type { PublicBoat } from '../../../src/domain/publicBoat';
import {
  formatBoatLocation,
  formatBoatSpec,
  type BoatSpecField,
} from '../../../src/i18n/boatFormatters';
import type { Advert } from '../publishing/advert';
import { getLanguage } from '../shared/getLanguage';

const SPEC_FIELDS: BoatSpecField[] = [
  'year',
  'type',
  'condition',
  'lengthM',
  'beamM',
  'draftM',
  'displacementKg',
  'berths',
  'engines',
  'fuel',
  'fuelL',
  'waterL',
];

export function createPublicBoat(advert: Advert, locale: Locale): PublicBoat {
  const { t, formatters } = getLanguage(locale);
  const formatSpec = (field: BoatSpecField) => formatBoatSpec(advert, field, t, formatters);
  // `descriptions` lists English first.
  const description =
    advert.descriptions.find(({ lang }) => lang === locale) ?? advert.descriptions[0];
  return {
    id: advert.id,
    title: getBoatTitle(advert),
    make: advert.make,
    model: advert.model,
    type: advert.type,
    condition: advert.condition,
    status: advert.status,
    year: advert.year,
    lengthM: advert.lengthM,
    berths: advert.berths,
    priceEur: advert.priceEur,
    location: advert.location,
    photoUrls: advert.photoUrls,
    description: description?.text ?? '',
    labels: {
      price:
        advert.priceEur === null
          ? t('boats.priceOnRequest')
          : formatters.formatPrice(advert.priceEur),
      vat: advert.vatStatus ? t(`boats.vatStatus.${advert.vatStatus}`) : '',
      status: t(`boats.status.${advert.status}`),
      type: formatSpec('type'),
      length: formatSpec('lengthM'),
      location: formatBoatLocation(advert.location, locale),
    },
    specifications: [
      ...SPEC_FIELDS.map(field => ({ label: t(`boats.field.${field}`), value: formatSpec(field) })),
      ...advert.specs,
    ].filter(({ value }) => value !== ''),
  };
}
