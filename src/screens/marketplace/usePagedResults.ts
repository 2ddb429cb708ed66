import { useCallback, useMemo, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useFetch } from '../../hooks/useRemoteData';
import type { Page } from '../../services/marketplace';
import type { Session } from '../../services/session/Session';

const RESULTS_PER_REQUEST = 10;

/** Fetches pages until `filterItems` keeps enough results. Memoize both functions. */
export function usePagedResults<Item>(
  fetchFirstPage: (session: Session) => Promise<Page<Item>>,
  filterItems: (items: Item[]) => Item[],
) {
  const session = useSession();
  const [loadedPages, setLoadedPages] = useState<Page<Item>[]>([]);
  const [requestedCount, setRequestedCount] = useState(RESULTS_PER_REQUEST);
  const results = useMemo(
    () => loadedPages.flatMap(page => filterItems(page.items)),
    [loadedPages, filterItems],
  );
  const lastPage = loadedPages.at(-1);
  const needsPage = results.length < requestedCount && lastPage?.fetchNextPage !== null;

  const nextPage = useFetch(
    useCallback(async () => {
      if (!needsPage) return undefined;
      return lastPage ? lastPage.fetchNextPage?.() : fetchFirstPage(session);
    }, [needsPage, lastPage, fetchFirstPage, session]),
  );
  if (nextPage.status === 'loaded' && nextPage.data)
    setLoadedPages([...loadedPages, nextPage.data]);

  return {
    results,
    hasItems: loadedPages.some(page => page.items.length > 0),
    status: needsPage ? nextPage.status : 'loaded',
    retry: nextPage.reload,
    requestMoreResults: () => setRequestedCount(results.length + RESULTS_PER_REQUEST),
  };
}
