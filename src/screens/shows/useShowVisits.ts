import { useMemo } from 'react';
import type { ShowVisit } from '../../domain/showVisit';
import { useRecords } from '../../hooks/useRecords';

/** Newest first, including visits that are still queued. */
export function useShowVisits(showId: string): ShowVisit[] {
  const visits = useRecords('showVisits');
  return useMemo(
    () => visits.filter(visit => visit.showId === showId).sort((a, b) => b.at - a.at),
    [visits, showId],
  );
}
