import { findCountryCode, getCountryName } from './countries';

it('names a country in the given language', () => {
  expect(getCountryName('IT', 'de')).toBe('Italien');
});

it.each([
  ['it', 'IT'],
  ['ITA', 'IT'],
  [' Espana ', 'ES'],
  ['Хорватия', 'HR'],
  ['UK', 'GB'],
  ['Atlantis', null],
  ['', null],
])('reads the country "%s" as %s', (text, expectedCode) => {
  expect(findCountryCode(text)).toBe(expectedCode);
});
