import { FieldPath, Filter, getFirestore, type Query } from 'firebase-admin/firestore';
import { createModelKeys } from '../../../src/domain/modelSearch';

const MAX_RESULT_COUNT = 20;

/** A map, because a query takes one `array-contains` but many equality filters, with no composite index. */
export function createSearchKeys(title: string): Record<string, true> {
  return Object.fromEntries([...createModelKeys(title)].map(key => [key, true]));
}

/** `keyLists` is a non-empty result of `createQueryKeyLists`. */
export function queryBySearchKeys(collection: string, keyLists: string[][]): Query {
  const filters = keyLists.map(keys =>
    Filter.and(...keys.map(key => Filter.where(new FieldPath('searchKeys', key), '==', true))),
  );
  return getFirestore()
    .collection(collection)
    .where(Filter.or(...filters))
    .limit(MAX_RESULT_COUNT);
}
