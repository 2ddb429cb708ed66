import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteStatusBadge } from '../../../components/quotes/QuoteStatusBadge';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { Banner, Screen, StackHeader } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useSession } from '../../../context/SessionContext';
import { getModelTitle } from '../../../domain/priceList';
import { canSendQuote } from '../../../domain/quote';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { fetchQuotePdf } from '../../../services/pdfs';
import { recordQuoteSent } from '../../../services/quotes';
import { GeneratedPdfView } from './GeneratedPdfView';
import { SendActions } from './SendActions';
import { useGeneratedPdf } from './useGeneratedPdf';

export function QuotePdfScreen({ route }: ScreenProps<'QuotePdf'>) {
  const { quoteId } = route.params;
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const session = useSession();
  const quote = useRecord('quotes', quoteId);
  const fetchPdf = useCallback(
    () => fetchQuotePdf(session, fileStore, quoteId),
    [session, fileStore, quoteId],
  );
  const pdf = useGeneratedPdf('quotes', quoteId, fetchPdf);
  if (!quote) return <MissingRecordScreen collection="quotes" />;
  return (
    <Screen>
      <StackHeader title={getModelTitle(quote)}>
        <QuoteStatusBadge status={quote.status} />
      </StackHeader>
      <GeneratedPdfView
        pdf={pdf}
        renderFooter={file =>
          canSendQuote(session.userId, quote) ? (
            <SendActions file={file} onSent={() => recordQuoteSent(session, quote)} />
          ) : (
            <Banner tone="info" message={t('quotes.onlyOwnerSends')} />
          )
        }
      />
    </Screen>
  );
}
