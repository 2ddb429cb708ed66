import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  IconAvatar,
  ListRow,
  NavigationRow,
  RowGroup,
  ScreenContent,
  ScreenFooter,
  Section,
  Text,
} from '../../components/ui';
import { useAdapters, useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { MAX_IMPORT_BYTES, type FileRefusal } from '../../domain/importContracts';
import { listRecordTypes, type RecordType } from '../../domain/importFields';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatPriceListTemplate } from '../../i18n/formatPriceListTemplate';
import { createImportDraft, getFileRefusal, type ImportDraft } from '../../services/imports';
import { RECORD_TYPE_ICONS, RECORD_TYPE_LABEL_KEYS } from './labels';
import { useCsvSharing } from './useCsvSharing';

interface FileStepProps {
  /** Replaced by `contacts` when the user's role does not allow it. */
  preferredType: RecordType;
  onChangeType: (recordType: RecordType) => void;
  onLoad: (draft: ImportDraft, fileName: string) => void;
}

export function FileStep({ preferredType, onChangeType, onLoad }: FileStepProps) {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const { documentPicker, fileStore } = useAdapters();
  const shareCsv = useCsvSharing();
  const recordTypes = listRecordTypes(useCurrentUser().role);
  const recordType = recordTypes.includes(preferredType) ? preferredType : 'contacts';
  const [refusal, setRefusal] = useState<FileRefusal | null>(null);

  async function pickFile() {
    const file = await documentPicker.pickDocument('csv');
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) return setRefusal({ reason: 'tooLarge' });
    setRefusal(null);
    try {
      const fileBase64 = await fileStore.readBase64(file);
      onLoad(await createImportDraft(session, { recordType, fileBase64 }), file.name);
    } catch (error) {
      const serverRefusal = getFileRefusal(error);
      if (!serverRefusal) throw error;
      setRefusal(serverRefusal);
    }
  }

  return (
    <>
      <ScreenContent>
        <Section title={t('imports.chooseType')}>
          <RowGroup>
            {recordTypes.map(type => (
              <ListRow
                key={type}
                title={t(RECORD_TYPE_LABEL_KEYS[type])}
                subtitle={t(`imports.typeHint.${type}`)}
                leading={
                  <IconAvatar
                    icon={RECORD_TYPE_ICONS[type]}
                    tone={type === recordType ? 'primary' : 'neutral'}
                  />
                }
                isSelected={type === recordType}
                onPress={() => onChangeType(type)}
              />
            ))}
          </RowGroup>
        </Section>
        {recordType === 'priceLists' && (
          <RowGroup>
            <NavigationRow
              icon="share-outline"
              title={t('imports.shareTemplate')}
              subtitle={t('imports.templateHint')}
              onPress={() =>
                shareCsv(
                  'keelson-price-list',
                  formatPriceListTemplate(i18n, new Date().getFullYear()),
                )
              }
            />
          </RowGroup>
        )}
        <Text variant="small" color="textSecondary">
          {t('imports.fileHint')}
        </Text>
      </ScreenContent>
      <ScreenFooter>
        {refusal && (
          <Banner
            tone="error"
            message={t(`imports.refusal.${refusal.reason}`, { rowNumber: refusal.rowNumber })}
          />
        )}
        <Button
          label={t('imports.chooseFile')}
          icon="document-text-outline"
          disabled={!isOnline}
          onPress={pickFile}
        />
      </ScreenFooter>
    </>
  );
}
