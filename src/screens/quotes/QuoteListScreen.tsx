import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button, EmptyState, IconButton, Screen, StackHeader } from '../../components/ui';
import { useIsLoaded, useRecordsById } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { NoPriceListsState } from './priceLists/NoPriceListsState';
import { QuoteList } from './QuoteList';

export function QuoteListScreen({ navigation }: ScreenProps<'QuoteList'>) {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded('quotes');
  const hasQuotes = useRecordsById('quotes').size > 0;
  const hasPriceLists = useRecordsById('priceLists').size > 0;
  const newQuoteProps = {
    label: t('quotes.newQuote'),
    onPress: () => navigation.navigate('QuoteEditor', {}),
  };

  function renderContent() {
    if (hasQuotes) return <QuoteList />;
    if (!isLoaded) return <CacheLoadState />;
    if (!hasPriceLists) return <NoPriceListsState />;
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('quotes.emptyTitle')}
        message={t('quotes.emptyMessage')}
      >
        <Button icon="add" {...newQuoteProps} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('quotes.quotes')}>
        <IconButton
          icon="pricetags-outline"
          variant="neutral"
          label={t('quotes.priceLists')}
          onPress={() => navigation.navigate('PriceLists')}
        />
        {hasPriceLists && <IconButton icon="add" variant="primary" {...newQuoteProps} />}
      </StackHeader>
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
