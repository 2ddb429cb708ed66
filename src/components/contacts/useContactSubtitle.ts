import type { Contact } from '../../domain/contact';
import { joinDetails } from '../../i18n/joinDetails';
import { useHabitTexts } from './useHabitTexts';

/** Returns a function that gives a row's second line: the text that matched, or else a summary. */
export function useContactSubtitle(): (contact: Contact, excerpts: string[]) => string {
  const formatHabits = useHabitTexts();
  return (contact, excerpts) => {
    if (excerpts.length > 0) return joinDetails(...excerpts);
    const { boatTypes, length, budget, homePort } = formatHabits(contact.habits);
    // U+2060 prevents a line break after the dash of a range.
    const unbrokenLength = length.replace('–', '–\u2060');
    return (
      joinDetails(contact.company, boatTypes, unbrokenLength, budget) ||
      joinDetails(homePort, contact.phones[0] ?? contact.emails[0])
    );
  };
}
