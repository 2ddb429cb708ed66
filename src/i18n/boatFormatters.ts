import type { TFunction } from 'i18next';
import type { Boat } from '../domain/boat';
import type { Locale } from '../domain/locale';
import { getCountryName } from './countries';
import type { Formatters } from './formatters';

export type BoatSpecField =
  | 'make'
  | 'model'
  | 'name'
  | 'type'
  | 'condition'
  | 'year'
  | 'lengthM'
  | 'beamM'
  | 'draftM'
  | 'displacementKg'
  | 'engines'
  | 'fuel'
  | 'fuelL'
  | 'waterL'
  | 'berths';

/** Returns a field's value with its unit in the reader's language, or '' when it is unknown. */
export function formatBoatSpec(
  boat: Partial<Pick<Boat, BoatSpecField>>,
  field: BoatSpecField,
  t: TFunction,
  { formatLength, formatNumber }: Formatters,
): string {
  if (field === 'type' && boat.type) return t(`boats.type.${boat.type}`);
  if (field === 'fuel' && boat.fuel) return t(`boats.fuel.${boat.fuel}`);
  if (field === 'condition' && boat.condition) return t(`boats.condition.${boat.condition}`);

  const value = boat[field];
  if (typeof value !== 'number') return value ?? '';
  switch (field) {
    case 'lengthM':
    case 'beamM':
    case 'draftM':
      return formatLength(value);
    case 'displacementKg':
      return `${formatNumber(value)}\u00A0${t('boats.unit.kilogram')}`;
    case 'fuelL':
    case 'waterL':
      return `${formatNumber(value)}\u00A0${t('boats.unit.litre')}`;
    default:
      return String(value);
  }
}

/** `Portofino, Italy`, or whichever part is known. */
export function formatBoatLocation({ town, country }: Boat['location'], locale: Locale): string {
  return [town, getCountryName(country, locale)].filter(Boolean).join(', ');
}

/** Brokers see the figure of a boat whose price is on request. Do not use this for the public. */
export function formatBrokerPrice(boat: Boat, t: TFunction, { formatPrice }: Formatters): string {
  if (boat.priceEur !== null) return formatPrice(boat.priceEur);
  return t(boat.isPriceOnRequest ? 'boats.priceOnRequest' : 'boats.noPrice');
}
