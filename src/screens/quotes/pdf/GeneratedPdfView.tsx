import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfPreview } from '../../../components/media/PdfPreview';
import { Banner, ScreenFooter, ScreenToolbar } from '../../../components/ui';
import { useFetch } from '../../../hooks/useRemoteData';
import type { LocalFile } from '../../../services/device/LocalFile';
import type { LocalPdf } from '../../../services/pdfs';
import { PdfLoadState } from './PdfLoadState';

interface GeneratedPdfViewProps {
  /** Must be memoized. */
  fetchPdf: () => Promise<LocalPdf>;
  renderFooter: (file: LocalFile) => ReactNode;
}

export function GeneratedPdfView({ fetchPdf, renderFooter }: GeneratedPdfViewProps) {
  const { t } = useTranslation();
  const pdf = useFetch(fetchPdf);
  if (pdf.status !== 'loaded') return <PdfLoadState status={pdf.status} onRetry={pdf.reload} />;

  const { file, omittedImageCount, isDescriptionOmitted } = pdf.data;
  return (
    <>
      {omittedImageCount > 0 && (
        <ScreenToolbar>
          <Banner
            tone="warning"
            message={t('quotes.imagesOmitted', { count: omittedImageCount })}
          />
        </ScreenToolbar>
      )}
      {isDescriptionOmitted && (
        <ScreenToolbar>
          <Banner tone="info" message={t('quotes.descriptionOmitted')} />
        </ScreenToolbar>
      )}
      <PdfPreview uri={file.uri} />
      <ScreenFooter>{renderFooter(file)}</ScreenFooter>
    </>
  );
}
