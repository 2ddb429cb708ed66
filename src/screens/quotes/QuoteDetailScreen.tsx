import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReassignButton } from '../../components/members/ReassignButton';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  IconButton,
  RowGroupItem,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { listQuoteLines } from '../../i18n/quoteFormatters';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { BreakdownPanel } from './BreakdownPanel';
import { PriceLine } from './PriceLine';
import { QuoteHeading } from './QuoteHeading';
import { QuoteMenu } from './QuoteMenu';
import { TotalFooter } from './TotalFooter';

export function QuoteDetailScreen({ route, navigation }: ScreenProps<'QuoteDetail'>) {
  const { quoteId } = route.params;
  const { t } = useTranslation();
  const { formatExactPrice } = useFormat();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const quote = useRecord('quotes', quoteId);
  if (!quote) return <MissingRecordScreen collection="quotes" />;

  const isOwner = quote.ownerUserId === userId;
  const lines = listQuoteLines(quote, t);
  return (
    <Screen>
      {/* On a narrow screen, the reassign button leaves no room for a title. */}
      <StackHeader title={isOwner && t('quotes.quote')}>
        {isOwner && quote.status === 'draft' && (
          <IconButton
            icon="pencil"
            label={t('quotes.editQuote')}
            onPress={() => navigation.navigate('QuoteEditor', { quoteId })}
          />
        )}
        <ReassignButton
          record={{ collection: 'quotes', id: quoteId }}
          ownerUserId={quote.ownerUserId}
        />
        <QuoteMenu quote={quote} />
      </StackHeader>
      <OfflineBanner message={t('quotes.pdfOffline')} />
      <ScreenList
        data={lines}
        ListHeaderComponent={<QuoteHeading quote={quote} />}
        ListHeaderComponentStyle={styles.heading}
        ListFooterComponent={<BreakdownPanel amounts={quote} />}
        ListFooterComponentStyle={styles.breakdown}
        renderItem={({ item: { label, code, priceEur }, index }) => (
          <RowGroupItem index={index} rowCount={lines.length}>
            <PriceLine label={label} code={code} price={formatExactPrice(priceEur)} />
          </RowGroupItem>
        )}
      />
      <TotalFooter amounts={quote}>
        <Button
          label={t('quotes.createPdf')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('QuotePdf', { quoteId })}
        />
      </TotalFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.lg },
  breakdown: { paddingTop: spacing.lg },
});
