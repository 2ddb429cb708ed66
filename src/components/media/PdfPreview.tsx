import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../theme/ThemeContext';
import { LoadState, Stack } from '../ui';

/** Fills its parent with a local or remote PDF. */
export function PdfPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useAdapters();
  const [result, setResult] = useState<{ uri: string; status: 'loaded' | 'error' } | null>(null);
  const status = result?.uri === uri ? result.status : 'loading';

  if (status === 'error') return <LoadState status="error" onRetry={() => setResult(null)} />;
  return (
    <Stack fill style={{ backgroundColor: colors.inset }}>
      <PdfView
        uri={uri}
        onLoad={() => setResult({ uri, status: 'loaded' })}
        onError={() => setResult({ uri, status: 'error' })}
      />
      {status === 'loading' && (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={t('common.loading')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
