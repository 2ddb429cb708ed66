import type { ContactBoatLink } from '../domain/contactBoatLink';
import { createOwnershipIndex, type OwnershipIndex } from '../domain/matching';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import { useRecords } from './useRecords';

const getOwnershipIndex = memoizeByIdentity((links: readonly ContactBoatLink[]) =>
  createOwnershipIndex(links),
);

export function useOwnershipIndex(): OwnershipIndex {
  return getOwnershipIndex(useRecords('contactBoatLinks'));
}
