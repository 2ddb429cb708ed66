import type { ImportedRecord } from '../../../../src/domain/importContracts';
import type { ImportField } from '../../../../src/domain/importFields';
import {
  MAX_OPTIONAL_COUNT,
  priceListInputSchema,
  type PriceListInput,
} from '../../../../src/domain/priceList';
import { isIncludedPhrase } from '../values/choices';
import type { PriceConverter } from './PriceConverter';
import type { RowContext } from './RowContext';
import type { RowReader } from './RowReader';

interface RowGroup {
  shipyard: string;
  model: string;
  readers: [RowReader, ...RowReader[]];
}

/** Groups rows by shipyard, model and start date. An empty cell continues the row above. */
function groupRows(readers: RowReader[]): RowGroup[] {
  const groupsByKey = new Map<string, RowGroup>();
  let previous = { shipyard: '', model: '', validFrom: '', basePrice: '' };
  for (const reader of readers) {
    const shipyard = reader.readText('shipyard') || previous.shipyard;
    const basePrice = reader.getText('basePrice') || previous.basePrice;
    const continuesModel = shipyard === previous.shipyard && basePrice === previous.basePrice;
    const model = reader.readText('model') || (continuesModel ? previous.model : '');
    const validFrom =
      reader.getText('validFrom') || (model === previous.model ? previous.validFrom : '');
    previous = { shipyard, model, validFrom, basePrice };

    const key = JSON.stringify([shipyard, model, validFrom]).toLowerCase();
    const group = groupsByKey.get(key);
    if (group) group.readers.push(reader);
    else groupsByKey.set(key, { shipyard, model, readers: [reader] });
  }
  return [...groupsByKey.values()];
}

function isOptionRow(reader: RowReader): boolean {
  return reader.getText('optionCode') !== '' || reader.getText('optionLabel') !== '';
}

/** Returns the first row that fills `field`, and warns about later rows that contradict it. */
function findSourceRow({ readers }: RowGroup, field: ImportField): RowReader | undefined {
  const [source, ...others] = readers.filter(reader => reader.getText(field));
  for (const reader of others) {
    if (reader.getText(field) !== source?.getText(field))
      reader.addFieldIssue('warning', 'conflictingValue', field);
  }
  return source;
}

/** In a file with one price column, the base price is on the row that names no option. */
function readBasePrice(group: RowGroup, prices: PriceConverter) {
  const source = findSourceRow(group, 'basePrice');
  const unnamedRows = group.readers.filter(
    reader => !isOptionRow(reader) && reader.getText('optionPrice'),
  );
  const reader = source ?? unnamedRows.shift();
  unnamedRows.forEach(row =>
    row.addFieldIssue('warning', 'missingValue', 'optionLabel', 'optionPrice'),
  );
  return reader ? prices.readPrice(reader, source ? 'basePrice' : 'optionPrice') : null;
}

function readOptionPrice(
  reader: RowReader,
  prices: PriceConverter,
  listCurrency: string,
): number | null {
  const text = reader.getText('optionPrice');
  if (!text) return reader.addFieldIssue('warning', 'missingValue', 'optionPrice');
  return isIncludedPhrase(text)
    ? 0
    : (prices.readPrice(reader, 'optionPrice', listCurrency)?.priceEur ?? null);
}

function readOptionals(
  { readers }: RowGroup,
  readPrice: (reader: RowReader) => number | null,
): PriceListInput['optionals'] {
  const optionalsByCode = new Map<string, PriceListInput['optionals'][number]>();
  for (const [index, reader] of readers.filter(isOptionRow).entries()) {
    const code = reader.readText('optionCode') || `#${index + 1}`;
    const priceEur = readPrice(reader);
    if (priceEur === null) continue;
    if (optionalsByCode.has(code)) {
      reader.addFieldIssue('warning', 'conflictingValue', 'optionCode');
    } else if (optionalsByCode.size === MAX_OPTIONAL_COUNT) {
      reader.addFieldIssue('warning', 'tooMany', 'optionLabel', 'optionCode');
    } else {
      optionalsByCode.set(code, { code, label: reader.readText('optionLabel') || code, priceEur });
    }
  }
  return [...optionalsByCode.values()];
}

function rejectGroup(
  { readers: [firstReader, ...otherReaders] }: RowGroup,
  ...fields: ImportField[]
): null {
  otherReaders.forEach(reader => reader.addIssue('error', 'invalidPriceList', '', ''));
  return firstReader.addFieldIssue('error', 'missingValue', ...fields);
}

function readPriceList(group: RowGroup, { prices, dateOrder }: RowContext): ImportedRecord | null {
  const { shipyard, model, readers } = group;
  if (!shipyard) return rejectGroup(group, 'shipyard');
  if (!model) return rejectGroup(group, 'model');
  const basePrice = readBasePrice(group, prices);
  if (!basePrice || basePrice.priceEur === null)
    return rejectGroup(group, 'basePrice', 'optionPrice');

  const validFrom = findSourceRow(group, 'validFrom')?.readDate('validFrom', dateOrder) ?? null;
  const validUntil = findSourceRow(group, 'validUntil')?.readDate('validUntil', dateOrder) ?? null;
  const isReversed = validFrom !== null && validUntil !== null && validUntil < validFrom;
  const input = priceListInputSchema.parse({
    shipyard,
    model,
    basePriceEur: basePrice.priceEur,
    validFrom,
    validUntil: isReversed
      ? readers[0].addFieldIssue('warning', 'reversedRange', 'validUntil')
      : validUntil,
    optionals: readOptionals(group, reader => readOptionPrice(reader, prices, basePrice.currency)),
  });
  return { type: 'priceLists', input, currency: basePrice.currency };
}

export function readPriceLists(readers: RowReader[], context: RowContext) {
  return groupRows(readers).map(group => ({
    readers: group.readers,
    record: readPriceList(group, context),
  }));
}
