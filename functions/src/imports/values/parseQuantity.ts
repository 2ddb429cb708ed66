import Big from 'big.js';
import { parseDecimal, type Magnitude } from '../../../../src/domain/decimal';
import { createVocabulary, splitHeaderWords } from './vocabulary';

export type Dimension = 'length' | 'mass' | 'volume';

const parseUnit = createVocabulary({
  m: 'mt, mtr, mts, meter, meters, metre, metres, metri, metros, метр, метра, метров, метры',
  cm: 'см',
  mm: '',
  ft: 'feet, foot, piedi, pieds, Fuß, pies, voet, фут, фута, футов, футы',
  inch: 'inches, pollici, pouces, Zoll, pulgadas',
  kg: 'kgs, kilo, kilos, kilograms',
  t: 'ton, tons, tonne, tonnes, tonnellate, Tonnen, toneladas, тонн',
  lb: 'lbs, pounds',
  l: 'lt, ltr, lts, liter, liters, litre, litres, litri, litros, литров',
  gal: 'gals, gallon, gallons, US gal',
});
export type Unit = NonNullable<ReturnType<typeof parseUnit>>;

/** `factor` converts to metres, kilograms or litres. */
const UNITS: Record<Unit, { dimension: Dimension; factor: number; magnitude: Magnitude }> = {
  m: { dimension: 'length', factor: 1, magnitude: 'small' },
  cm: { dimension: 'length', factor: 0.01, magnitude: 'large' },
  mm: { dimension: 'length', factor: 0.001, magnitude: 'large' },
  ft: { dimension: 'length', factor: 0.3048, magnitude: 'small' },
  inch: { dimension: 'length', factor: 0.0254, magnitude: 'small' },
  kg: { dimension: 'mass', factor: 1, magnitude: 'large' },
  t: { dimension: 'mass', factor: 1_000, magnitude: 'small' },
  lb: { dimension: 'mass', factor: 0.45359237, magnitude: 'large' },
  l: { dimension: 'volume', factor: 1, magnitude: 'large' },
  gal: { dimension: 'volume', factor: 3.785411784, magnitude: 'large' },
};
const STORED_UNITS: Record<Dimension, Unit> = { length: 'm', mass: 'kg', volume: 'l' };

const INCH_MARK = `(?:"|''|”|″|’’|in\\.?|inch|inches)`;
const FEET_PATTERN = new RegExp(
  `^([\\d.,]+)\\s*(?:['’′]|ft\\.?|feet)(?:[\\s-]*(\\d{1,2}(?:[.,]\\d+)?)\\s*${INCH_MARK}?)?$`,
  'i',
);
const INCHES_PATTERN = new RegExp(`^([\\d.,]+)\\s*${INCH_MARK}$`, 'i');
const QUANTITY_PATTERN = /^(\p{L}+\.?)?\s*([-−]?[\d.,'’\s]*\d)\s*(\p{L}[\p{L}. ]*)?$/u;

/** Returns the unit that a header such as `Length (ft)` or `beam_ft` names. */
export function findHeaderUnit(header: string): Unit | null {
  if (/\(['’′]\)/.test(header)) return 'ft';
  const words = splitHeaderWords(header);
  // Anywhere else, "in" is the preposition of "Length in feet".
  if (words.at(-1) === 'in') return 'inch';
  return words.map(parseUnit).findLast(Boolean) ?? null;
}

function convertAmount(amountText: string, unit: Unit): number | null {
  const { factor, magnitude } = UNITS[unit];
  const amount = parseDecimal(amountText, magnitude);
  return amount === null || factor === 1 ? amount : Big(amount).times(factor).round(2).toNumber();
}

function parseImperialLength(text: string): number | null {
  const onlyInches = INCHES_PATTERN.exec(text)?.[1];
  if (onlyInches) return convertAmount(onlyInches, 'inch');
  const [, feetText = '', inchesText = '0'] = FEET_PATTERN.exec(text) ?? [];
  const feet = parseDecimal(feetText, 'small');
  const inches = parseDecimal(inchesText, 'small');
  if (feet === null || inches === null || inches >= 12) return null;
  return convertAmount(Big(feet).times(12).plus(inches).toFixed(), 'inch');
}

/** Returns metres, kilograms or litres, or null. A unit in `text` overrides `columnUnit`. */
export function parseQuantity(
  text: string,
  dimension: Dimension,
  columnUnit: Unit | null = null,
): number | null {
  const imperialLength = dimension === 'length' ? parseImperialLength(text) : null;
  if (imperialLength !== null) return imperialLength;

  // French listings write 12.50 m as 12m50.
  const [, prefix, amountText, suffix] =
    QUANTITY_PATTERN.exec(text.replace(/^(\d+) ?m ?(\d\d)$/i, '$1.$2 m')) ?? [];
  if (!amountText || (prefix && suffix)) return null;
  const unitText = prefix ?? suffix;
  const hasColumnUnit = columnUnit !== null && UNITS[columnUnit].dimension === dimension;
  const defaultUnit = hasColumnUnit ? columnUnit : STORED_UNITS[dimension];
  const unit = unitText ? parseUnit(unitText) : defaultUnit;
  return unit && UNITS[unit].dimension === dimension ? convertAmount(amountText, unit) : null;
}
