import { useCallback, useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { findOwnProposals } from '../../domain/encyclopaedia';
import { useRecords } from '../../hooks/useRecords';
import { useFetch } from '../../hooks/useRemoteData';
import { fetchSpecProposals } from '../../services/encyclopaedia';

const SEARCH_DEBOUNCE_MS = 250;

/** Lists the workgroup's other boats at once, and appends the server's results when they arrive. */
export function useSpecProposals(query: string, editedBoatId: string | undefined) {
  const session = useSession();
  const boats = useRecords('boats');
  const ownProposals = useMemo(
    () =>
      findOwnProposals(
        boats.filter(boat => boat.id !== editedBoatId),
        query,
      ),
    [boats, editedBoatId, query],
  );

  const search = useFetch(
    useCallback(() => fetchSpecProposals(session, query), [session, query]),
    SEARCH_DEBOUNCE_MS,
  );

  return {
    proposals: search.status === 'loaded' ? [...ownProposals, ...search.data] : ownProposals,
    status: search.status,
    reload: search.reload,
  };
}
