import { useMemo } from 'react';
import type { Boat } from '../domain/boat';
import type { RecordOf } from '../domain/cachedCollections';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { useRecordsById } from './useRecords';

// Memoized by both maps, so that every list row shares one merged map.
const getBoatMerger = memoizeByIdentity((ownBoatsById: ReadonlyMap<string, Boat>) =>
  memoizeByIdentity((offersById: ReadonlyMap<string, RecordOf<'networkOffers'>>) => {
    const offeredBoats = [...offersById.values()].map(({ boat }) => [boat.id, boat] as const);
    return new Map([...offeredBoats, ...ownBoatsById]);
  }),
);

/** The workgroup's own boats, and the network boats that it offers. */
export function useBoatsById(): ReadonlyMap<string, Boat> {
  const mergeOffers = getBoatMerger(useRecordsById('boats'));
  return mergeOffers(useRecordsById('networkOffers'));
}

export function useBoats(): readonly Boat[] {
  const boatsById = useBoatsById();
  return useMemo(() => [...boatsById.values()], [boatsById]);
}

export function useBoat(boatId: string | null | undefined): Boat | undefined {
  const boatsById = useBoatsById();
  return boatId ? boatsById.get(boatId) : undefined;
}
