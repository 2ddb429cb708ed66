import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PdfPreview } from '../../../components/media/PdfPreview';
import {
  Banner,
  LoadState,
  ScreenFooter,
  ScreenToolbar,
  Stack,
  Text,
} from '../../../components/ui';
import type { RemoteData } from '../../../hooks/useRemoteData';
import type { LocalFile } from '../../../services/device/LocalFile';
import type { LocalPdf } from '../../../services/pdfs';
import { useTheme } from '../../../theme/ThemeContext';

interface GeneratedPdfViewProps {
  pdf: RemoteData<LocalPdf>;
  renderFooter: (file: LocalFile) => ReactNode;
}

export function GeneratedPdfView({ pdf, renderFooter }: GeneratedPdfViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (pdf.status === 'loading') {
    return (
      <Stack fill gap="lg" style={styles.progress}>
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        <Text color="textSecondary" align="center">
          {t('quotes.creatingPdf')}
        </Text>
      </Stack>
    );
  }
  if (pdf.status !== 'loaded') return <LoadState status={pdf.status} onRetry={pdf.reload} />;

  const { file, omittedImageCount, isDescriptionOmitted, hasTransliteratedText } = pdf.data;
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
      {hasTransliteratedText && (
        <ScreenToolbar>
          <Banner tone="warning" message={t('quotes.textTransliterated')} />
        </ScreenToolbar>
      )}
      <PdfPreview key={file.uri} uri={file.uri} />
      <ScreenFooter>{renderFooter(file)}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center' } });
