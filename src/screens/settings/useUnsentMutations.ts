import { useSession } from '../../context/SessionContext';
import { useObservable } from '../../hooks/useObservable';
import type { Mutation } from '../../services/sync/mutation';

export function useUnsentMutations(): Mutation[] {
  return useObservable(useSession().sync.queue.mutations).filter(
    ({ status }) => status !== 'rejected',
  );
}
