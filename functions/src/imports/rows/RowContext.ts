import type { BoatStatus } from '../../../../src/domain/boat';
import type { ImportField } from '../../../../src/domain/importFields';
import type { Locale } from '../../../../src/domain/locale';
import { splitSearchWords } from '../../../../src/domain/searchText';
import type { User } from '../../../../src/domain/user';
import { findCountryCode } from '../../../../src/i18n/countries';
import { findDateOrder, type DateOrder } from '../values/parseDate';
import type { PriceConverter } from './PriceConverter';
import type { RowReader } from './RowReader';

/** What every row of one import shares. */
export interface RowContext {
  /** The importing user's language. */
  locale: Locale;
  originalPriceLabel: string;
  boatStatus: BoatStatus;
  prices: PriceConverter;
  dateOrder: DateOrder | null;
  findCountryCode: typeof findCountryCode;
  readOwnerId: (reader: RowReader) => string;
}

const DATE_FIELDS: ImportField[] = ['marketingConsentAt', 'validFrom', 'validUntil'];

export function findFileDateOrder(readers: RowReader[]): DateOrder | null {
  const texts = readers.flatMap(reader => DATE_FIELDS.map(field => reader.getText(field)));
  return findDateOrder([...new Set(texts)]);
}

export type Member = Pick<User, 'id' | 'name' | 'email'>;

function createMemberKey(text: string): string {
  return text.includes('@') ? text.toLowerCase() : splitSearchWords(text).sort().join(' ');
}

/** Matches the owner column to `members` by email, or by a name that only one of them has. */
export function createOwnerReader(
  members: readonly Member[],
  defaultOwnerId: string,
): RowContext['readOwnerId'] {
  const idsByKey = new Map<string, string | null>();
  for (const { id, name, email } of members) {
    for (const key of new Set([name, email].map(createMemberKey)))
      idsByKey.set(key, idsByKey.has(key) ? null : id);
  }
  const findMemberId = (text: string) => idsByKey.get(createMemberKey(text)) ?? null;
  return reader => reader.readChoice('owner', findMemberId, 'unknownOwner') ?? defaultOwnerId;
}

/** Caches findCountryCode, which scans every country in every language. */
export function createCountryFinder(): typeof findCountryCode {
  const codesByText = new Map<string, string | null>();
  return text => {
    if (!codesByText.has(text)) codesByText.set(text, findCountryCode(text));
    return codesByText.get(text) ?? null;
  };
}
