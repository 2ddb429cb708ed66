import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `country` (ISO 3166-1 alpha-2) applies to a number with no country code. */
export function parsePhone(phone: string, country: string) {
  return parsePhoneNumberFromString(
    phone.replace(/^\s*00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
}

/** Omits the optional trunk prefix of `+49 (0)151…`. */
export function getPhoneDigits(phone: string): string {
  return phone.replace(/\(0\)|\D/g, '');
}

export function createPhoneUrl(phone: string, country: string): string {
  const parsedPhone = parsePhone(phone, country);
  return parsedPhone?.isPossible() ? parsedPhone.getURI() : `tel:${phone.replace(/[^\d+]/g, '')}`;
}
