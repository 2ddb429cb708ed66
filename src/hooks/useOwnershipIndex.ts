import { useMemo } from 'react';
import { createOwnershipIndex, type OwnershipIndex } from '../domain/matching';
import { useRecordsById } from './useRecords';

export function useOwnershipIndex(): OwnershipIndex {
  const linksById = useRecordsById('contactBoatLinks');
  return useMemo(() => createOwnershipIndex(linksById.values()), [linksById]);
}
