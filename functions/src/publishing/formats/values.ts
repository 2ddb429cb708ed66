import { findCountryCode } from '../../../../src/i18n/countries';

/** `2027-03-15T09:30:00+00:00`. NautiX allows neither `Z` nor milliseconds. */
export function formatTimestamp(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}+00:00`;
}

/** Returns undefined for a value that is unknown or outside (0, `maximum`] after rounding. */
export function roundQuantity(
  value: number | null,
  fractionDigits = 0,
  maximum = 1_000_000_000,
): number | undefined {
  const roundedValue = Number(value?.toFixed(fractionDigits));
  return roundedValue > 0 && roundedValue <= maximum ? roundedValue : undefined;
}

export function getImageType(url: string): string {
  return url.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

/** The app also offers XK, a user-assigned code that is not part of ISO 3166-1. */
export function isIsoCountry(code: string): boolean {
  return code !== 'XK' && findCountryCode(code) === code;
}
