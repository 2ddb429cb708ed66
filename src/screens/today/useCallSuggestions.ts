import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { wasCalledOn } from '../../domain/agenda';
import type { CallSuggestion } from '../../domain/callSuggestions';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRecordsById } from '../../hooks/useRecords';
import { useFetch } from '../../hooks/useRemoteData';
import { useToday } from '../../hooks/useToday';
import {
  fetchCallSuggestions,
  readStoredSuggestions,
  storeSuggestions,
} from '../../services/callSuggestions';
import { logError } from '../../services/errors';
import { useRecentActivities } from './useRecentActivities';

/** Returns the last fetched result, from storage until the first fetch succeeds. */
function useLastResult(fetchedSuggestions: CallSuggestion[] | null): CallSuggestion[] | null {
  const session = useSession();
  const [lastResult, setLastResult] = useState<CallSuggestion[] | null>(null);

  useEffect(() => {
    readStoredSuggestions(session).then(
      storedResult => setLastResult(currentResult => currentResult ?? storedResult),
      error => logError('Reading call suggestions', error),
    );
  }, [session]);

  useEffect(() => {
    if (!fetchedSuggestions) return;
    setLastResult(fetchedSuggestions);
    storeSuggestions(session, fetchedSuggestions).catch(error =>
      logError('Storing call suggestions', error),
    );
  }, [session, fetchedSuggestions]);

  return fetchedSuggestions ?? lastResult;
}

/** Calls `reload` when the screen or the app returns, and when `revision` changes on screen. */
function useRefresh(revision: string, reload: () => void): void {
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isInitialRender = useRef(true);
  useEffect(() => {
    if (isVisible && !isInitialRender.current) reload();
    isInitialRender.current = false;
  }, [isVisible, revision, reload]);
}

/** `suggestions` is null while this phone has no result, not even a stored one. */
export function useCallSuggestions() {
  const session = useSession();
  const today = useToday();
  const contactsById = useRecordsById('contacts');
  const activities = useRecentActivities();
  const remote = useFetch(useCallback(() => fetchCallSuggestions(session), [session]));
  const lastResult = useLastResult(remote.status === 'loaded' ? remote.data : null);
  const scoredActivities = activities.filter(
    ({ type, updatedAt }) => type !== 'note' && updatedAt > 0,
  );
  useRefresh(`${today}/${scoredActivities.length}`, remote.reload);

  // The cache knows of calls, handovers and deletions that are newer than the result.
  const suggestions = lastResult?.flatMap(suggestion => {
    const contact = contactsById.get(suggestion.contactId);
    const isCurrent =
      contact?.ownerUserId === session.userId && !wasCalledOn(today, contact, activities);
    return isCurrent ? [{ suggestion, contact }] : [];
  });
  return { suggestions: suggestions ?? null, status: remote.status, reload: remote.reload };
}
