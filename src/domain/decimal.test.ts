import fc from 'fast-check';
import { parseDecimal } from './decimal';
import { LOCALES } from './locale';

it.each([
  ['1.400,50', 1400.5],
  ['1,400.50', 1400.5],
  ['250.000', 250_000],
  ['250,000', 250_000],
  ['1 250 000', 1_250_000],
  ['1’250’000.5', 1_250_000.5],
  ['99,9', 99.9],
  ['0,500', 0.5],
  ['-1.500', -1500],
])('reads the large quantity %s as %d', (text, expected) => {
  expect(parseDecimal(text, 'large')).toBe(expected);
});

it.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['12,380', 12.38],
  [' 12. ', 12],
  [',5', 0.5],
])('reads the small quantity "%s" as %d', (text, expected) => {
  expect(parseDecimal(text, 'small')).toBe(expected);
});

it.each(['', '.', '-', 'abc', '1.2.3', '1,23,456', '1.400.50', '1e5', '12 5'])(
  'rejects "%s"',
  text => {
    expect(parseDecimal(text, 'large')).toBeNull();
  },
);

it('reads back any price as each supported language formats it', () => {
  const property = fc.property(fc.nat(), fc.constantFrom(...LOCALES), (cents, locale) => {
    expect(parseDecimal((cents / 100).toLocaleString(locale), 'large')).toBe(cents / 100);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
