import type { RequiredBoatField } from '../../../../src/domain/listing';
import type { Workgroup } from '../../../../src/domain/workgroup';
import type { Advert, FeedEntry } from '../advert';
import { hashValues } from '../../shared/tokens';
import { isIsoCountry, roundQuantity } from './values';
import { cleanText } from './xml';

/** The company details in a feed. An unknown value is empty. */
export function createOffice(workgroup: Workgroup) {
  return {
    /** Digits only, as Open Marine requires. */
    id: String(parseInt(hashValues(workgroup.id).slice(0, 7), 16)),
    name: cleanText(workgroup.name),
    address: cleanText(workgroup.address),
    town: cleanText(workgroup.town),
    postcode: cleanText(workgroup.postcode),
    country: isIsoCountry(workgroup.country) ? workgroup.country : '',
    email: cleanText(workgroup.email),
    phone: cleanText(workgroup.phone),
  };
}

export type Office = ReturnType<typeof createOffice>;

export interface FeedFormat {
  requiredBoatFields: RequiredBoatField[];
  requiredOfficeFields: (keyof Office)[];
  /** `office` and each entry must have the required fields. */
  renderFeed(office: Office, entries: FeedEntry[]): string;
}

const FIELD_CHECKS: Record<RequiredBoatField, (advert: Advert) => boolean> = {
  make: ({ make }) => make !== '',
  model: ({ model }) => model !== '',
  // Neither format has a category for `other`.
  type: ({ type }) => type !== null && type !== 'other',
  condition: ({ condition }) => condition !== null,
  priceEur: ({ priceEur, isPriceOnRequest }) =>
    isPriceOnRequest || roundQuantity(priceEur, 2) !== undefined,
  country: ({ location }) => isIsoCountry(location.country),
  englishDescription: ({ descriptions }) => descriptions.some(({ lang }) => lang === 'en'),
};

export function findMissingFields(format: FeedFormat, advert: Advert): RequiredBoatField[] {
  return format.requiredBoatFields.filter(field => !FIELD_CHECKS[field](advert));
}

export function isOfficeComplete(format: FeedFormat, office: Office): boolean {
  return format.requiredOfficeFields.every(field => office[field] !== '');
}
