import {
  contactInputSchema,
  MAX_ADDRESS_COUNT,
  MAX_TAG_COUNT,
  phoneInput,
  type Habits,
} from '../../../../src/domain/contact';
import { emailInput, lengthInput, MAX_LONG_TEXT_LENGTH } from '../../../../src/domain/fields';
import type { ImportedRecord } from '../../../../src/domain/importContracts';
import { parseBoatType, parseLanguage } from '../values/choices';
import { splitEmails, splitList, splitPhones } from '../values/lists';
import { parseZonedTime } from '../values/parseDate';
import type { RowContext } from './RowContext';
import type { Cell, RowReader } from './RowReader';

const GOOGLE_SYSTEM_LABEL_PATTERN = /^\* (my ?contacts|starred)$/i;
/** A spreadsheet has rounded the number, as in `4,91512E+11`, so its last digits may be lost. */
const SCIENTIFIC_NOTATION_PATTERN = /^\+?\d([.,]\d+)?E\+?\d+$/i;
const NOTE_CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_LONG_TEXT_LENGTH}}(?![\\uDC00-\\uDFFF])`, 'g');

function readName(reader: RowReader): string {
  const fullName = reader.readText('name');
  if (fullName) return fullName;
  // A "Name" column beside "First name" is taken for the last name, but may hold the whole one.
  if (reader.getText('lastName').startsWith(`${reader.getText('firstName')} `))
    return reader.readText('lastName');
  return reader.joinCells(
    (['firstName', 'middleName', 'lastName'] as const).flatMap(field => reader.getCells(field)),
  );
}

function readPhone(reader: RowReader, cell: Cell): string | null {
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell.text)) return reader.addWarning('damagedPhone', cell);
  // Spreadsheets mark text with an apostrophe, and data tools append ".0" to a numeric column.
  const phone = cell.text.replace(/^'/, '').replace(/^(\d{7,})\.0$/, '$1');
  return phoneInput.safeParse(phone).data ?? reader.addWarning('invalidPhone', cell);
}

function readHabits(reader: RowReader, { prices }: RowContext): Habits {
  const lengthMinM = reader.readQuantity('lengthMinM', lengthInput, 'length');
  const lengthMaxM = reader.readQuantity('lengthMaxM', lengthInput, 'length');
  const isReversed = (lengthMinM ?? 0) > (lengthMaxM ?? Infinity);
  return {
    boatTypes: reader.readList('boatTypes', MAX_TAG_COUNT, splitList, cell =>
      reader.parseCell(cell, parseBoatType, 'unknownWord'),
    ),
    lengthMinM,
    lengthMaxM: isReversed
      ? reader.addFieldIssue('warning', 'reversedRange', 'lengthMaxM')
      : lengthMaxM,
    budgetMax: prices.readPrice(reader, 'budgetMax')?.priceEur ?? null,
    homePort: reader.readText('homePort'),
  };
}

/** A date with no time zone becomes noon UTC, which is the same day nearly everywhere. */
function readConsentTime(reader: RowReader, { dateOrder }: RowContext): number | null {
  const date = reader.readDate('marketingConsentAt', dateOrder);
  if (!date) return null;
  return parseZonedTime(reader.getText('marketingConsentAt')) ?? Date.parse(`${date}T12:00:00Z`);
}

export function readContact(reader: RowReader, context: RowContext): ImportedRecord | null {
  const name = readName(reader);
  if (!name) return reader.addFieldIssue('error', 'missingName', 'name', 'firstName', 'lastName');

  const input = contactInputSchema.parse({
    name,
    company: reader.readText('company'),
    phones: reader.readList('phones', MAX_ADDRESS_COUNT, splitPhones, cell =>
      readPhone(reader, cell),
    ),
    emails: reader.readList(
      'emails',
      MAX_ADDRESS_COUNT,
      splitEmails,
      cell => emailInput.safeParse(cell.text).data ?? reader.addWarning('invalidEmail', cell),
    ),
    tags: reader.readList('tags', MAX_TAG_COUNT, splitList, cell =>
      GOOGLE_SYSTEM_LABEL_PATTERN.test(cell.text) ? null : reader.limitText(cell),
    ),
    lang: reader.readChoice('lang', parseLanguage),
    habits: readHabits(reader, context),
  });
  const notes = reader.getCells('notes').flatMap(cell => cell.text.match(NOTE_CHUNK_PATTERN) ?? []);
  return {
    type: 'contacts',
    input,
    notes,
    marketingConsentAt: readConsentTime(reader, context),
    ownerUserId: context.readOwnerId(reader),
  };
}
