import { useTranslation } from 'react-i18next';
import { FigureTile, Inline, Stack, Text } from '../../components/ui';
import type { RowCounts } from '../../domain/importContracts';
import type { RecordType } from '../../domain/importFields';

interface CountTilesProps {
  recordType: RecordType;
  counts: RowCounts;
  createdLabel: string;
}

export function CountTiles({ recordType, counts, createdLabel }: CountTilesProps) {
  const { t } = useTranslation();
  const { createdCount, skippedCount, errorCount } = counts;
  return (
    <Stack gap="sm">
      <Inline>
        <FigureTile
          value={createdCount}
          label={createdLabel}
          color={createdCount > 0 ? 'success' : 'text'}
        />
        <FigureTile value={skippedCount} label={t('imports.count.skipped')} />
        <FigureTile
          value={errorCount}
          label={t('imports.count.error')}
          color={errorCount > 0 ? 'error' : 'text'}
        />
      </Inline>
      {recordType === 'priceLists' && (
        <Text variant="caption" color="textSecondary">
          {t('imports.priceListCounts')}
        </Text>
      )}
    </Stack>
  );
}
