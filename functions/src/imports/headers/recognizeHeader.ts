import type { ImportField, RecordType } from '../../../../src/domain/importFields';
import { parseLanguage } from '../values/choices';
import { isPriceQualifier } from '../values/parsePrice';
import { findHeaderUnit } from '../values/parseQuantity';
import { splitHeaderWords } from '../values/vocabulary';
import { findBoatField, findPriceListField } from './boatHeaders';
import { findAddressKeyword, findContactField } from './contactHeaders';

const MAX_HEADER_LENGTH = 80;
const VOCABULARIES = {
  contacts: findContactField,
  boats: findBoatField,
  priceLists: findPriceListField,
};

/** Numbering, and the prefixes of headers such as `Person - Name` and `Boat Length`. */
const FILLER_PATTERN = /^(\d+|in|en|v|person|persona|personne|persoon|boat|vessel|yacht)$/;

function isQualifier(word: string): boolean {
  return (
    FILLER_PATTERN.test(word) ||
    isPriceQualifier(word) ||
    findHeaderUnit(word) !== null ||
    parseLanguage(word) !== null
  );
}

function recognizeAddressHeader(header: string): ImportField | null {
  // A line split at the wrong delimiter, or a value such as "Mobile 335 1234567", is no header.
  if (/[,;|\t]|\d{3}/.test(header)) return null;
  const keywords = [...splitHeaderWords(header), header].map(findAddressKeyword);
  if (keywords.includes('excluded')) return null;
  if (keywords.includes('emails')) return 'emails';
  return keywords.includes('phones') ? 'phones' : null;
}

/** Returns the field that a header names, whatever unit, currency or number it carries. */
export function recognizeHeader(header: string, recordType: RecordType): ImportField | null {
  if (header.length > MAX_HEADER_LENGTH || header.includes('@')) return null;
  // A boat's "Owner" is a client, and another system's "Record ID" is no Keelson ID.
  if (/^record.?id$/i.test(header) || (recordType === 'boats' && /\bowner$/i.test(header)))
    return null;

  const findField = VOCABULARIES[recordType];
  const field =
    findField(header) ??
    findField(
      splitHeaderWords(header)
        .filter(word => !isQualifier(word))
        .join(' '),
    );
  if (field === 'fuel' && findHeaderUnit(header)) return 'fuelL';
  return field ?? (recordType === 'contacts' ? recognizeAddressHeader(header) : null);
}
