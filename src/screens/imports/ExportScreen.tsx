import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  IconAvatar,
  Inline,
  Panel,
  Screen,
  ScreenContent,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { toCalendarDate } from '../../domain/calendarDate';
import { exportTypeSchema, type ExportType } from '../../domain/importContracts';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useIsLoaded, useRecordsById } from '../../hooks/useRecords';
import { fetchExportCsv } from '../../services/imports';
import { RECORD_TYPE_ICONS, RECORD_TYPE_LABEL_KEYS } from './labels';
import { useCsvSharing } from './useCsvSharing';

export function ExportScreen() {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <Screen>
      <StackHeader title={t('imports.exportTitle')} />
      <OfflineBanner message={t('common.needsConnection')} />
      {isAdmin ? (
        <ScreenContent>
          <Text color="textSecondary">{t('imports.exportIntro')}</Text>
          {exportTypeSchema.options.map(recordType => (
            <ExportPanel key={recordType} recordType={recordType} />
          ))}
        </ScreenContent>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title={t('imports.adminOnlyTitle')}
          message={t('imports.adminOnlyMessage')}
        />
      )}
    </Screen>
  );
}

function ExportPanel({ recordType }: { recordType: ExportType }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const session = useSession();
  const isOnline = useIsOnline();
  const shareCsv = useCsvSharing();
  const isLoaded = useIsLoaded(recordType);
  const recordCount = useRecordsById(recordType).size;
  const isEmpty = isLoaded && recordCount === 0;

  async function shareExport() {
    await shareCsv(
      `keelson-${recordType}-${toCalendarDate(Date.now())}`,
      await fetchExportCsv(session, recordType),
    );
  }

  return (
    <Panel>
      <Inline gap="md">
        <IconAvatar icon={RECORD_TYPE_ICONS[recordType]} />
        <Stack fill>
          <Text variant="rowTitle">{t(RECORD_TYPE_LABEL_KEYS[recordType])}</Text>
        </Stack>
        {isLoaded && <Text variant="title">{formatNumber(recordCount)}</Text>}
      </Inline>
      <Text variant="small" color="textSecondary">
        {t(`imports.exportHint.${recordType}`)}
      </Text>
      <Button
        label={t(isEmpty ? 'imports.nothingToExport' : `imports.export.${recordType}`)}
        icon="share-outline"
        variant="secondary"
        disabled={!isOnline || isEmpty}
        onPress={shareExport}
      />
    </Panel>
  );
}
