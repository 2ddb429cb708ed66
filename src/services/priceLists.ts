import { getModelTitle, type PriceList, type PriceListInput } from '../domain/priceList';
import { createRecord, deleteRecord, updateRecord } from './recordMutations';
import type { Session } from './session/Session';

/** Saves a list with no optionals, and returns its id. */
export function createPriceList(
  session: Session,
  input: Omit<PriceListInput, 'optionals'>,
): Promise<string> {
  const fields = { ...input, currency: 'EUR', optionals: [], createdAt: Date.now() };
  return createRecord(session, 'priceLists', getModelTitle(input), fields);
}

/** `priceList` is the version that `input` was derived from. */
export function updatePriceList(
  session: Session,
  priceList: PriceList,
  input: Partial<PriceListInput>,
): Promise<void> {
  return updateRecord(session, 'priceLists', getModelTitle(priceList), priceList, input);
}

export function deletePriceList(session: Session, priceList: PriceList): Promise<void> {
  return deleteRecord(session, 'priceLists', getModelTitle(priceList), priceList.id);
}
