import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../../components/placeholders/EmptyCollectionState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button, IconButton, Screen, StackHeader } from '../../components/ui';
import { useRecordsById } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { NoPriceListsState } from './priceLists/NoPriceListsState';
import { QuoteList } from './QuoteList';

export function QuoteListScreen({ navigation }: ScreenProps<'QuoteList'>) {
  const { t } = useTranslation();
  const hasQuotes = useRecordsById('quotes').size > 0;
  const hasPriceLists = useRecordsById('priceLists').size > 0;
  const newQuoteProps = {
    label: t('quotes.newQuote'),
    onPress: () => navigation.navigate('QuoteEditor', {}),
  };

  function renderContent() {
    if (hasQuotes) return <QuoteList />;
    if (!hasPriceLists) return <NoPriceListsState />;
    return (
      <EmptyCollectionState
        collection="quotes"
        icon="document-text-outline"
        title={t('quotes.emptyTitle')}
        message={t('quotes.emptyMessage')}
      >
        <Button icon="add" {...newQuoteProps} />
      </EmptyCollectionState>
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
