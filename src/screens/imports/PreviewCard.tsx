import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Banner, Inline, LabeledValue, Panel, Stack, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { getRecordTitle, type ImportIssue, type PreviewEntry } from '../../domain/importContracts';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { listRecordValues } from './listRecordValues';

const OUTCOME_TONES = { created: 'success', skipped: 'neutral', error: 'error' } as const;
const MAX_VALUE_LENGTH = 200;

function shortenText(text: string): string {
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}

export function PreviewCard({
  entry: { rowNumber, outcome, record, issues },
}: {
  entry: PreviewEntry;
}) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { userId } = useSession();
  const owner = useRecord('users', record && 'ownerUserId' in record ? record.ownerUserId : null);
  const rowLabel = t('imports.row', { rowNumber });
  const values = record && outcome === 'created' ? listRecordValues(record, t, formatters) : [];
  if (outcome === 'created' && owner && owner.id !== userId)
    values.push({ label: t('contacts.managedBy'), value: owner.name });

  return (
    <Panel>
      <Inline>
        <Stack fill>
          <Text variant="rowTitle">{record ? getRecordTitle(record) : rowLabel}</Text>
          {record && (
            <Text variant="caption" color="textSecondary">
              {rowLabel}
            </Text>
          )}
        </Stack>
        <Badge label={t(`imports.outcome.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
      </Inline>
      {values.length > 0 && (
        <Inline wrap gap="md" style={styles.values}>
          {values.map(({ label, value }, index) => (
            <LabeledValue
              key={index}
              label={label}
              value={shortenText(value)}
              style={styles.value}
            />
          ))}
        </Inline>
      )}
      {issues.map((issue, index) => (
        <IssueBanner key={index} issue={issue} hasRowLabel={issue.rowNumber !== rowNumber} />
      ))}
    </Panel>
  );
}

function IssueBanner({ issue, hasRowLabel }: { issue: ImportIssue; hasRowLabel: boolean }) {
  const { t } = useTranslation();
  const { severity, rowNumber, column, value } = issue;
  const cause = t(`imports.cause.${issue.cause}`);
  if (severity === 'skipped')
    return (
      <Text variant="small" color="textSecondary">
        {cause}
      </Text>
    );
  const location = joinDetails(hasRowLabel && t('imports.row', { rowNumber }), column, value);
  return <Banner tone={severity} message={`${location}\n${cause}`.trim()} />;
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-start' },
  value: { minWidth: '46%', maxWidth: '100%' },
});
