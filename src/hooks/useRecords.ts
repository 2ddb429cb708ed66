import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useRef, useSyncExternalStore } from 'react';
import { useSession } from '../context/SessionContext';
import type { CollectionName, RecordOf } from '../domain/cachedCollections';
import { memoizeByIdentity } from '../domain/memoizeByIdentity';
import type { LocalStore, SyncStatus } from '../services/sync/LocalStore';

/**
 * `selectValue` must return the same reference while the store is unchanged. A covered screen or an
 * inactive tab ignores changes until it has focus again, so a save renders only what is visible.
 */
function useStoreValue<Value>(selectValue: (store: LocalStore) => Value): Value {
  const { store } = useSession().sync;
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        store.subscribe(() => {
          if (!navigation || navigation.isFocused()) listener();
        }),
        navigation?.addListener('focus', listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => selectValue(store));
}

export function useRecordsById<Name extends CollectionName>(
  name: Name,
): ReadonlyMap<string, RecordOf<Name>> {
  return useStoreValue(store => store.getRecords(name));
}

const listValues = memoizeByIdentity(
  <Value>(valuesById: ReadonlyMap<string, Value>): readonly Value[] => [...valuesById.values()],
);

/** The records are in no particular order. Every caller receives the same array. */
export function useRecords<Name extends CollectionName>(name: Name): readonly RecordOf<Name>[] {
  return listValues(useRecordsById(name));
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useStoreValue(store => (id ? store.getRecords(name).get(id) : undefined));
}

/**
 * The record as it was when an editor opened. An update must be computed against this version, or
 * it would revert what a colleague changed meanwhile.
 */
export function useEditedRecord<Name extends CollectionName>(
  name: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  const editedRecordRef = useRef<RecordOf<Name>>(undefined);
  return useStoreValue(store => {
    if (id) editedRecordRef.current ??= store.getRecords(name).get(id);
    return editedRecordRef.current;
  });
}

/** False until each of the collections has had its first full load on this phone. */
export function useIsLoaded(...names: CollectionName[]): boolean {
  return useStoreValue(store => names.every(name => store.isLoaded(name)));
}

export function useSyncStatus(name: CollectionName, id: string): SyncStatus {
  return useStoreValue(store => store.getSyncStatus(name, id));
}
