import { getModelTitle, type PriceList, type PriceListInput } from '../domain/priceList';
import type { Session } from './session/Session';
import { diffFields } from './sync/diffFields';

/** Saves a list with no optionals, and returns its id. */
export async function createPriceList(
  { sync }: Session,
  input: Omit<PriceListInput, 'optionals'>,
): Promise<string> {
  const id = sync.createId();
  const fields = { ...input, currency: 'EUR', optionals: [], createdAt: Date.now() };
  await sync.enqueueMutation(getModelTitle(input), [
    { kind: 'create', collection: 'priceLists', id, fields },
  ]);
  return id;
}

/** `priceList` is the version that `input` was derived from. */
export function updatePriceList(
  { sync }: Session,
  priceList: PriceList,
  input: Partial<PriceListInput>,
): Promise<void> {
  const changes = diffFields(priceList, input);
  return sync.enqueueMutation(getModelTitle(priceList), [
    { kind: 'update', collection: 'priceLists', id: priceList.id, changes },
  ]);
}

export function deletePriceList({ sync }: Session, priceList: PriceList): Promise<void> {
  return sync.enqueueMutation(getModelTitle(priceList), [
    { kind: 'delete', collection: 'priceLists', id: priceList.id },
  ]);
}
