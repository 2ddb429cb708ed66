import type { TFunction } from 'i18next';
import { listFreeFormSpecs, type BoatInput } from '../../domain/boat';
import type { ImportedRecord } from '../../domain/importContracts';
import type { ImportField } from '../../domain/importFields';
import { LOCALE_NAMES } from '../../domain/locale';
import type { PriceListInput } from '../../domain/priceList';
import { formatBoatLocation, formatBoatSpec } from '../../i18n/boatFormatters';
import type { Formatters } from '../../i18n/formatters';
import { joinDetails } from '../../i18n/joinDetails';
import { FIELD_LABEL_KEYS } from './labels';

const SHOWN_OPTIONAL_COUNT = 6;
const BOAT_SPEC_FIELDS = [
  'type',
  'condition',
  'year',
  'lengthM',
  'beamM',
  'draftM',
  'displacementKg',
  'engines',
  'fuel',
  'fuelL',
  'waterL',
  'berths',
] as const;

interface RecordValue {
  label: string;
  value: string;
}
type FieldText = readonly [ImportField, string | false | null];

function labelFields(t: TFunction, fieldTexts: FieldText[]): RecordValue[] {
  return fieldTexts.flatMap(([field, value]) =>
    value ? { label: t(FIELD_LABEL_KEYS[field]), value } : [],
  );
}

function listContactValues(
  { input: contact, notes, marketingConsentAt }: Extract<ImportedRecord, { type: 'contacts' }>,
  t: TFunction,
  { formatDate, formatLength, formatPrice }: Formatters,
) {
  const { boatTypes, lengthMinM, lengthMaxM, budgetMax, homePort } = contact.habits;
  return labelFields(t, [
    ['company', contact.company],
    ['phones', contact.phones.join('\n')],
    ['emails', contact.emails.join('\n')],
    ['tags', joinDetails(...contact.tags)],
    ['lang', contact.lang && LOCALE_NAMES[contact.lang]],
    ['boatTypes', joinDetails(...boatTypes.map(type => t(`boats.type.${type}`)))],
    ['lengthMinM', lengthMinM !== null && formatLength(lengthMinM)],
    ['lengthMaxM', lengthMaxM !== null && formatLength(lengthMaxM)],
    ['budgetMax', budgetMax !== null && formatPrice(budgetMax)],
    ['homePort', homePort],
    ['marketingConsentAt', marketingConsentAt !== null && formatDate(marketingConsentAt)],
    ['notes', notes.join('\n')],
  ]);
}

function listBoatValues(boat: BoatInput, t: TFunction, formatters: Formatters) {
  const price = joinDetails(
    boat.priceEur !== null && formatters.formatPrice(boat.priceEur),
    boat.isPriceOnRequest && t('boats.priceOnRequest'),
  );
  const values = labelFields(t, [
    ['price', price],
    ['status', t(`boats.status.${boat.status}`)],
    ['vatStatus', boat.vatStatus && t(`boats.vatStatus.${boat.vatStatus}`)],
    ['boatName', boat.name],
    ...BOAT_SPEC_FIELDS.map(field => [field, formatBoatSpec(boat, field, t, formatters)] as const),
    ['town', formatBoatLocation(boat.location, formatters.locale)],
    ['description', Object.values(boat.description).join('\n')],
  ]);
  return [...values, ...listFreeFormSpecs(boat)];
}

function listPriceListValues(
  { basePriceEur, validFrom, validUntil, optionals }: PriceListInput,
  t: TFunction,
  { formatPrice, formatDate, formatNumber }: Formatters,
) {
  return [
    ...labelFields(t, [
      ['validFrom', validFrom && formatDate(validFrom)],
      ['validUntil', validUntil && formatDate(validUntil)],
      ['basePrice', formatPrice(basePriceEur)],
    ]),
    { label: t('imports.optionCount'), value: formatNumber(optionals.length) },
    ...optionals
      .slice(0, SHOWN_OPTIONAL_COUNT)
      .map(({ label, priceEur }) => ({ label, value: formatPrice(priceEur) })),
  ];
}

/** Returns the non-empty values of a record, except its title, in the reader's language. */
export function listRecordValues(
  record: ImportedRecord,
  t: TFunction,
  formatters: Formatters,
): RecordValue[] {
  switch (record.type) {
    case 'contacts':
      return listContactValues(record, t, formatters);
    case 'boats':
      return listBoatValues(record.input, t, formatters);
    case 'priceLists':
      return listPriceListValues(record.input, t, formatters);
  }
}
