import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BerthFilterBar } from '../../components/berths/BerthFilterBar';
import { BerthRow } from '../../components/berths/BerthRow';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  IconButton,
  NoResultsState,
  RowGroupItem,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import { filterBerths, getBerthTitle, type BerthFilter } from '../../domain/berth';
import { useIsLoaded, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function BerthListScreen({ navigation }: ScreenProps<'BerthList'>) {
  const { t } = useTranslation();
  const berths = useRecords('berths');
  const isLoaded = useIsLoaded('berths');
  const [filter, setFilter] = useState<BerthFilter>({ query: '', mode: null });
  const sortedBerths = useMemo(
    () => [...berths].sort((a, b) => getBerthTitle(a).localeCompare(getBerthTitle(b))),
    [berths],
  );
  const results = filterBerths(sortedBerths, filter);
  const hasBerths = berths.length > 0;
  const openEditor = () => navigation.navigate('BerthEditor', {});

  return (
    <Screen>
      <StackHeader title={t('berths.title')}>
        <IconButton
          icon="globe-outline"
          variant="secondary"
          label={t('marketplace.title')}
          onPress={() => navigation.navigate('Marketplace', { tab: 'berths' })}
        />
        <IconButton
          icon="add"
          variant="primary"
          label={t('berths.newBerth')}
          onPress={openEditor}
        />
      </StackHeader>
      <OfflineBanner />
      {hasBerths && <BerthFilterBar filter={filter} onChange={setFilter} />}
      {hasBerths && results.length === 0 && <NoResultsState />}
      {results.length > 0 && (
        <ScreenList
          data={results}
          keyExtractor={berth => berth.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={results.length}>
              <BerthRow
                berth={item}
                onPress={() => navigation.navigate('BerthDetail', { berthId: item.id })}
              />
            </RowGroupItem>
          )}
        />
      )}
      {!hasBerths && !isLoaded && <CacheLoadState />}
      {!hasBerths && isLoaded && (
        <EmptyState
          icon="location-outline"
          title={t('berths.emptyTitle')}
          message={t('berths.emptyMessage')}
        >
          <Button icon="add" label={t('berths.addBerth')} onPress={openEditor} />
        </EmptyState>
      )}
    </Screen>
  );
}
