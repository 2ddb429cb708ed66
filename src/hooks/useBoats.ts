import { useMemo } from 'react';
import type { Boat } from '../domain/boat';
import { useRecordsById } from './useRecords';

/** Every boat that the workgroup offers. */
export function useBoatsById(): ReadonlyMap<string, Boat> {
  return useRecordsById('boats');
}

export function useBoats(): readonly Boat[] {
  const boatsById = useBoatsById();
  return useMemo(() => [...boatsById.values()], [boatsById]);
}

export function useBoat(boatId: string | null | undefined): Boat | undefined {
  const boatsById = useBoatsById();
  return boatId ? boatsById.get(boatId) : undefined;
}
