import { boatInputSchema, MAX_SPEC_COUNT, type BoatInput } from '../../../../src/domain/boat';
import { parseDecimal } from '../../../../src/domain/decimal';
import { MAX_LONG_TEXT_LENGTH } from '../../../../src/domain/fields';
import type { ImportedRecord } from '../../../../src/domain/importContracts';
import { LOCALES, type Locale } from '../../../../src/domain/locale';
import { boats } from '../../../../src/i18n/catalogs/boats';
import {
  isOnRequestPhrase,
  parseBoatStatus,
  parseBoatType,
  parseCondition,
  parseFuel,
  parseLanguage,
  parseVatStatus,
  parseYesOrNo,
} from '../values/choices';
import { parseSpecList } from '../values/lists';
import { findHeaderUnit } from '../values/parseQuantity';
import { splitHeaderWords } from '../values/vocabulary';
import type { RowContext } from './RowContext';
import type { RowReader } from './RowReader';

const { shape } = boatInputSchema;

function parseCount(text: string): number | null {
  return parseDecimal(text, 'large');
}

/** Reads the fields that a boat shares with an encyclopaedia entry. */
export function readModelSpecs(reader: RowReader) {
  const lengthUnit = reader.readChoice('lengthUnit', findHeaderUnit);
  const lengthM = reader.readQuantity('lengthM', shape.lengthM, 'length', lengthUnit);
  const beamM = reader.readQuantity('beamM', shape.beamM, 'length', lengthUnit);
  return {
    make: reader.readText('make'),
    model: reader.readText('model'),
    type: reader.readChoice('type', parseBoatType),
    year: reader.readNumber('year', shape.year, parseCount),
    lengthM,
    beamM:
      (beamM ?? 0) > (lengthM ?? Infinity)
        ? reader.addFieldIssue('warning', 'beamAboveLength', 'beamM')
        : beamM,
    draftM: reader.readQuantity('draftM', shape.draftM, 'length', lengthUnit),
    displacementKg: reader.readQuantity('displacementKg', shape.displacementKg, 'mass'),
    fuelL: reader.readQuantity('fuelL', shape.fuelL, 'volume'),
    waterL: reader.readQuantity('waterL', shape.waterL, 'volume'),
  };
}

/** `specs` holds the original of a price that could not be converted to euros. */
function readPrice(
  reader: RowReader,
  { prices, originalPriceLabel }: RowContext,
): Pick<BoatInput, 'priceEur' | 'isPriceOnRequest' | 'specs'> {
  const text = reader.getText('price');
  if (isOnRequestPhrase(text)) return { priceEur: null, isPriceOnRequest: true, specs: {} };

  const isPriceOnRequest = reader.readChoice('isPriceOnRequest', parseYesOrNo) === 'yes';
  const { priceEur = null, currency = 'EUR' } = prices.readPrice(reader, 'price') ?? {};
  // Specs are public, so they must not reveal a price that is on request.
  if (priceEur !== null || currency === 'EUR' || isPriceOnRequest)
    return { priceEur, isPriceOnRequest, specs: {} };
  const original = /\p{L}{2}|\p{Sc}/u.test(text) ? text : `${text} ${currency}`;
  return { priceEur, isPriceOnRequest, specs: { [originalPriceLabel]: original } };
}

function readSpecs(reader: RowReader, priceSpecs: BoatInput['specs']): BoatInput['specs'] {
  const specs = new Map(Object.entries(priceSpecs));
  const cells = [
    ...reader.getCells('spec').map(cell => ({ ...cell, label: cell.column.name })),
    ...reader.getCells('specList').flatMap(({ column, text }) =>
      parseSpecList(text).map(([label, value]) => ({
        column,
        text: value,
        label: label.trim() || column.name,
      })),
    ),
  ];
  for (const cell of cells) {
    if (specs.size === MAX_SPEC_COUNT) {
      reader.addWarning('tooMany', cell);
      break;
    }
    // Firestore reserves field names of the form __name__.
    const label = reader.limitText({ ...cell, text: cell.label }).replace(/^_+(?=_)/, '');
    if (specs.has(label)) reader.addWarning('conflictingValue', cell);
    else specs.set(label, reader.limitText(cell));
  }
  return Object.fromEntries(specs);
}

/** `Description (de)` and `Beschreibung` name a language; `Description` is English or French. */
function findDescriptionLocale(header: string): Locale | null | undefined {
  const locales = LOCALES.filter(
    locale => boats['field.description'][locale].toLowerCase() === header.toLowerCase(),
  );
  return locales.length === 1 ? locales[0] : parseLanguage(splitHeaderWords(header).at(-1) ?? '');
}

function readDescription(reader: RowReader, defaultLocale: Locale): BoatInput['description'] {
  const description: BoatInput['description'] = {};
  for (const { column, text } of reader.getCells('description')) {
    const locale = findDescriptionLocale(column.name) ?? defaultLocale;
    const joinedText = [description[locale], text].filter(Boolean).join('\n\n');
    description[locale] = reader.limitText({ column, text: joinedText }, MAX_LONG_TEXT_LENGTH);
  }
  return description;
}

export function readBoat(reader: RowReader, context: RowContext): ImportedRecord | null {
  if (!reader.getText('make') && !reader.getText('model')) {
    return reader.addFieldIssue('error', 'missingMakeAndModel', 'make', 'model');
  }
  const modelSpecs = readModelSpecs(reader);
  const price = readPrice(reader, context);
  const input = boatInputSchema.parse({
    ...modelSpecs,
    ...price,
    name: reader.readText('boatName'),
    condition: reader.readChoice('condition', parseCondition),
    engines: reader.readText('engines'),
    fuel: reader.readChoice('fuel', parseFuel),
    berths: reader.readNumber('berths', shape.berths, parseCount),
    vatStatus: reader.readChoice('vatStatus', parseVatStatus),
    // An unknown status, such as "withdrawn", must not put the boat on sale.
    status: reader.getText('status')
      ? (reader.readChoice('status', parseBoatStatus) ?? 'draft')
      : context.boatStatus,
    location: {
      town: reader.readText('town'),
      country: reader.readChoice('country', context.findCountryCode) ?? '',
    },
    description: readDescription(reader, context.locale),
    specs: readSpecs(reader, price.specs),
    ownerContactId: null,
  });
  return { type: 'boats', input, ownerUserId: context.readOwnerId(reader) };
}
