import { useCallback, useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { findOwnProposals, type SpecProposal } from '../../domain/encyclopaedia';
import { useRecords } from '../../hooks/useRecords';
import { useSubscription } from '../../hooks/useRemoteData';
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

  const startSearch = useCallback(
    (onData: (proposals: SpecProposal[]) => void, onError: (error: unknown) => void) => {
      let isCancelled = false;
      const timer = setTimeout(() => {
        fetchSpecProposals(session, query).then(
          proposals => isCancelled || onData(proposals),
          error => isCancelled || onError(error),
        );
      }, SEARCH_DEBOUNCE_MS);
      return () => {
        isCancelled = true;
        clearTimeout(timer);
      };
    },
    [session, query],
  );
  const search = useSubscription(startSearch);

  return {
    proposals: search.status === 'loaded' ? [...ownProposals, ...search.data] : ownProposals,
    status: search.status,
    reload: search.reload,
  };
}
