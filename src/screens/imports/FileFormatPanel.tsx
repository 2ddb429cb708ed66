import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../components/form';
import { ActionSheet, IconAvatar, ListRow, RowGroup, Toggle } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { encodingSchema, type ImportRequest } from '../../domain/importContracts';
import { completeMapping, type ColumnMapping } from '../../domain/importFields';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { createImportDraft, type ImportDraft } from '../../services/imports';

interface FileFormatPanelProps {
  fileName: string;
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
}

export function FileFormatPanel({
  fileName,
  draft: { request, preview },
  onChange,
}: FileFormatPanelProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const session = useSession();
  const { isRunning, runAction } = useAction();
  const isDisabled = !useIsOnline() || isRunning;
  const mappingField = useFormField<ColumnMapping>('columnMapping');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowCount = formatNumber(preview.createdCount + preview.skippedCount + preview.errorCount);

  function changeFormat(format: Pick<ImportRequest, 'hasHeader' | 'encoding'>) {
    runAction(async () => {
      const nextDraft = await createImportDraft(session, {
        ...request,
        ...format,
        columnMapping: null,
      });
      mappingField.setValue(completeMapping(mappingField.value, nextDraft.preview.columnMapping));
      onChange(nextDraft);
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={fileName}
          subtitle={isRunning ? t('common.loading') : t('imports.rowCount', { rowCount })}
          leading={<IconAvatar icon="document-text-outline" />}
        />
        <ListRow
          title={t('imports.hasHeader')}
          control={
            <Toggle
              label={t('imports.hasHeader')}
              value={preview.hasHeader}
              disabled={isDisabled}
              onChange={hasHeader => changeFormat({ hasHeader })}
            />
          }
        />
        <ListRow
          title={t('imports.encoding')}
          subtitle={t(`imports.encoding.${request.encoding ?? 'automatic'}`)}
          hasChevron
          disabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('imports.encoding')}
        onClose={() => setIsSheetOpen(false)}
        actions={[null, ...encodingSchema.options].map(encoding => ({
          title: t(`imports.encoding.${encoding ?? 'automatic'}`),
          isSelected: encoding === (request.encoding ?? null),
          onPress: () => changeFormat({ encoding }),
        }))}
      />
    </>
  );
}
