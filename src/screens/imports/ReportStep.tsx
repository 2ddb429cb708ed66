import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  IconAvatar,
  Inline,
  ListRow,
  RowGroupItem,
  ScreenFooter,
  ScreenList,
  Stack,
  Text,
} from '../../components/ui';
import type { ImportIssue, ImportResult } from '../../domain/importContracts';
import type { RecordType } from '../../domain/importFields';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/tokens';
import { CountTiles } from './CountTiles';
import { useCsvSharing } from './useCsvSharing';

const SEVERITY_ICONS = {
  error: { icon: 'close-circle-outline', tone: 'error' },
  warning: { icon: 'warning-outline', tone: 'warning' },
  skipped: { icon: 'copy-outline', tone: 'neutral' },
} as const;

interface ReportStepProps {
  recordType: RecordType;
  fileName: string;
  result: ImportResult;
  onDone: () => void;
}

export function ReportStep({ recordType, fileName, result, onDone }: ReportStepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const shareCsv = useCsvSharing();
  const { issues, failedRowsCsv } = result;
  const severities = useMemo(() => [...new Set(issues.map(issue => issue.severity))], [issues]);
  const [shownSeverity, setShownSeverity] = useState(severities[0]);
  const shownIssues = useMemo(
    () => issues.filter(issue => issue.severity === shownSeverity),
    [issues, shownSeverity],
  );
  const hiddenCount = result.issueCount - issues.length;
  const hasFailed = result.createdCount === 0 && result.errorCount > 0;

  const header = (
    <Stack gap="lg" style={styles.header}>
      <Inline gap="md">
        <IconAvatar
          icon={hasFailed ? 'alert' : 'checkmark'}
          tone={hasFailed ? 'warning' : 'success'}
          size={48}
        />
        <Stack fill>
          <Text variant="section" role="heading">
            {t('imports.finishedTitle')}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {fileName}
          </Text>
        </Stack>
      </Inline>
      <CountTiles
        recordType={recordType}
        counts={result}
        createdLabel={t('imports.count.created')}
      />
      {hiddenCount > 0 && (
        <Banner
          tone="info"
          message={t('imports.moreIssues', { hiddenCount: formatNumber(hiddenCount) })}
        />
      )}
      {issues.length === 0 ? (
        <Banner tone="success" icon="checkmark-circle" message={t('imports.noIssues')} />
      ) : (
        <Inline wrap style={styles.chips}>
          {severities.map(severity => (
            <Chip
              key={severity}
              label={t(`imports.count.${severity}`)}
              isSelected={severity === shownSeverity}
              onPress={() => setShownSeverity(severity)}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );

  return (
    <>
      <ScreenList
        data={shownIssues}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={shownIssues.length}>
            <IssueRow issue={item} />
          </RowGroupItem>
        )}
      />
      <ScreenFooter>
        {failedRowsCsv !== null && (
          <Button
            label={t('imports.shareFailedRows')}
            icon="share-outline"
            variant="secondary"
            onPress={() => shareCsv('keelson-failed-rows', failedRowsCsv)}
          />
        )}
        <Button label={t('common.done')} onPress={onDone} />
      </ScreenFooter>
    </>
  );
}

function IssueRow({
  issue: { severity, cause, rowNumber, column, value },
}: {
  issue: ImportIssue;
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={joinDetails(t('imports.row', { rowNumber }), column)}
      leading={<IconAvatar {...SEVERITY_ICONS[severity]} size={36} />}
    >
      {value !== '' && (
        <Text variant="small" selectable>
          {value}
        </Text>
      )}
      <Text variant="small" color="textSecondary">
        {t(`imports.cause.${cause}`)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
  chips: { rowGap: 0 },
});
