import { MAX_ADDRESS_COUNT, type Contact, type ContactInput, type Habits } from './contact';
import { normalizeEmail, normalizePhone } from './duplicates';

function appendNewValues(
  values: string[],
  additions: string[],
  normalizeValue: (value: string) => string,
): string[] {
  const mergedValues = [...values];
  for (const addition of additions) {
    const isKnown = mergedValues.map(normalizeValue).includes(normalizeValue(addition));
    if (!isKnown && mergedValues.length < MAX_ADDRESS_COUNT) mergedValues.push(addition);
  }
  return mergedValues;
}

function fillEmptyHabits(habits: Habits, additions: Habits): Habits {
  const lengthMinM = habits.lengthMinM ?? additions.lengthMinM;
  const lengthMaxM = habits.lengthMaxM ?? additions.lengthMaxM;
  const isValidRange = (lengthMinM ?? 0) <= (lengthMaxM ?? Infinity);
  return {
    ...habits,
    ...(isValidRange && { lengthMinM, lengthMaxM }),
    boatTypes: habits.boatTypes.length > 0 ? habits.boatTypes : additions.boatTypes,
    budgetMax: habits.budgetMax ?? additions.budgetMax,
    homePort: habits.homePort || additions.homePort,
  };
}

/** Adds the new phones and emails of `input` and fills empty fields. It overwrites nothing. */
export function mergeContactDetails(contact: Contact, input: ContactInput, country: string) {
  return {
    company: contact.company || input.company,
    lang: contact.lang ?? input.lang,
    phones: appendNewValues(contact.phones, input.phones, phone => normalizePhone(phone, country)),
    emails: appendNewValues(contact.emails, input.emails, normalizeEmail),
    habits: fillEmptyHabits(contact.habits, input.habits),
  };
}
