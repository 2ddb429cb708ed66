import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Screen, StackHeader } from '../../../components/ui';
import { useAdapters } from '../../../context/AdaptersContext';
import { useSession } from '../../../context/SessionContext';
import { LOCALE_NAMES } from '../../../domain/locale';
import type { ScreenProps } from '../../../navigation/routes';
import { fetchBoatPdf } from '../../../services/pdfs';
import { GeneratedPdfView } from './GeneratedPdfView';
import { SendActions } from './SendActions';
import { useGeneratedPdf } from './useGeneratedPdf';

export function BoatPdfScreen({ route: { params } }: ScreenProps<'BoatPdf'>) {
  const { t } = useTranslation();
  const { fileStore } = useAdapters();
  const session = useSession();
  const fetchPdf = useCallback(
    () => fetchBoatPdf(session, fileStore, params),
    [session, fileStore, params],
  );
  const pdf = useGeneratedPdf('boats', params.boatId, fetchPdf);
  return (
    <Screen>
      <StackHeader title={t(`quotes.document.${params.documentType}`)}>
        <Badge icon="language-outline" label={LOCALE_NAMES[params.lang]} />
      </StackHeader>
      <GeneratedPdfView pdf={pdf} renderFooter={file => <SendActions file={file} />} />
    </Screen>
  );
}
