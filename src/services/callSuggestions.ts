import { getCallSuggestionsContract, type CallSuggestion } from '../domain/callSuggestions';
import { callFunction } from './callFunction';
import type { Session } from './session/Session';

const STORAGE_KEY = 'callSuggestions';

export async function fetchCallSuggestions(session: Session): Promise<CallSuggestion[]> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return (await callFunction(session, getCallSuggestionsContract, { timeZone })).suggestions;
}

export function readStoredSuggestions(session: Session): Promise<CallSuggestion[] | null> {
  return session.storage.read(STORAGE_KEY, getCallSuggestionsContract.response.shape.suggestions);
}

export function storeSuggestions(session: Session, suggestions: CallSuggestion[]): Promise<void> {
  return session.storage.write({ [STORAGE_KEY]: suggestions });
}
