import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormField } from '../../components/form';
import {
  ActionSheet,
  Icon,
  RowGroupItem,
  ScreenList,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import type { ImportPreview } from '../../domain/importContracts';
import { assignField, type ColumnMapping, type ImportField } from '../../domain/importFields';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/tokens';
import { FIELD_LABEL_KEYS } from './labels';

interface ColumnListProps {
  columns: ImportPreview['columns'];
  fields: ImportField[];
  /** Content above the columns. */
  children: ReactNode;
}

/** Edits the form's `columnMapping`. Columns with no value in any row are hidden. */
export function ColumnList({ columns, fields, children }: ColumnListProps) {
  const { t } = useTranslation();
  const { value: mapping, setValue: setMapping } = useFormField<ColumnMapping>('columnMapping');
  const [sheet, setSheet] = useState({ isOpen: false, columnIndex: 0 });
  const rows = columns
    .map((column, columnIndex) => ({ ...column, columnIndex, field: mapping[columnIndex] ?? null }))
    .filter(column => column.samples.length > 0);
  const getFieldLabel = (field: ImportField | null) =>
    t(field ? FIELD_LABEL_KEYS[field] : 'imports.ignoreColumn');

  return (
    <>
      <ScreenList
        data={rows}
        keyExtractor={row => String(row.columnIndex)}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            {children}
            <Text variant="section" role="heading">
              {t('imports.columns')}
            </Text>
          </Stack>
        }
        renderItem={({ item: { name, samples, field, columnIndex }, index }) => (
          <RowGroupItem index={index} rowCount={rows.length}>
            <Touchable
              label={`${name}, ${getFieldLabel(field)}`}
              onPress={() => setSheet({ isOpen: true, columnIndex })}
              style={styles.row}
            >
              <Stack fill>
                <Text variant="rowTitle" numberOfLines={2}>
                  {name}
                </Text>
                <Text variant="small" color="textSecondary" numberOfLines={1}>
                  {joinDetails(...samples).replace(/\s+/g, ' ')}
                </Text>
              </Stack>
              <Text
                variant={field ? 'label' : 'small'}
                color={field ? 'primary' : 'textSecondary'}
                align="right"
                style={styles.field}
              >
                {getFieldLabel(field)}
              </Text>
              <Icon name="chevron-down" size={18} color="textSecondary" />
            </Touchable>
          </RowGroupItem>
        )}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        title={columns[sheet.columnIndex]?.name ?? ''}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        actions={[null, ...fields].map(field => ({
          title: getFieldLabel(field),
          isSelected: field === mapping[sheet.columnIndex],
          onPress: () => setMapping(assignField(mapping, sheet.columnIndex, field)),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  field: { maxWidth: '48%' },
});
