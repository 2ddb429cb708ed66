import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../theme/ThemeContext';
import { LoadState, Stack } from '../ui';

/** Fills its parent with a local or remote PDF. `uri` must not change while it is mounted. */
export function PdfPreview({ uri }: { uri: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView } = useAdapters();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'error'>('loading');

  if (status === 'error') return <LoadState status="error" onRetry={() => setStatus('loading')} />;
  return (
    <Stack fill style={{ backgroundColor: colors.inset }}>
      <PdfView uri={uri} onLoad={() => setStatus('loaded')} onError={() => setStatus('error')} />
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
