import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  EmptyState,
  LoadState,
  NoResultsState,
  ScreenList,
  SectionLoadState,
} from '../../components/ui';
import { spacing } from '../../theme/tokens';
import type { usePagedResults } from './usePagedResults';

interface PagedListProps<Item> {
  pages: ReturnType<typeof usePagedResults<Item>>;
  renderRow: (item: Item, index: number) => ReactElement;
}

export function PagedList<Item extends { id: string }>({
  pages: { results, hasItems, status, retry, requestMoreResults },
  renderRow,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  if (results.length === 0) {
    if (status !== 'loaded') return <LoadState status={status} onRetry={retry} />;
    return hasItems ? (
      <NoResultsState />
    ) : (
      <EmptyState
        icon="globe-outline"
        title={t('marketplace.emptyTitle')}
        message={t('marketplace.emptyMessage')}
      />
    );
  }
  return (
    <>
      <OfflineBanner message={t('common.needsConnection')} />
      <ScreenList
        data={results}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => renderRow(item, index)}
        onEndReached={requestMoreResults}
        ListFooterComponent={
          status === 'loaded' ? null : <SectionLoadState status={status} onRetry={retry} />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.sm } });
