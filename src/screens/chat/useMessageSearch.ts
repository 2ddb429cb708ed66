import { useCallback, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import type { MessageSearchPage } from '../../domain/chatContracts';
import { useFetch } from '../../hooks/useRemoteData';
import { searchMessages } from '../../services/chat/conversations';

/** Each search is a billed request, so the first page waits for a pause in typing. */
const DEBOUNCE_MS = 300;
const NO_PAGES: MessageSearchPage = { results: [], nextCursor: null };

/** `status` describes the last requested page; `results` holds every page so far. */
export function useMessageSearch(query: string) {
  const session = useSession();
  const [history, setHistory] = useState({ query, ...NO_PAGES });
  if (history.query !== query) setHistory({ query, ...NO_PAGES });
  const cursor = history.nextCursor;

  const page = useFetch(
    useCallback(() => searchMessages(session, query, cursor), [session, query, cursor]),
    cursor ? 0 : DEBOUNCE_MS,
  );
  const { results: pageResults, nextCursor } = page.status === 'loaded' ? page.data : NO_PAGES;
  const results = [...history.results, ...pageResults];

  function loadNextPage() {
    if (nextCursor) setHistory({ query, results, nextCursor });
  }

  return { status: page.status, results, reload: page.reload, loadNextPage };
}
