import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceField, TextField, useFormField } from '../../components/form';
import { Button, IconButton, Inline, Panel, Section, Stack, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { MAX_COLUMN_COUNT, terminalSchema, type BoardInput } from '../../domain/board';
import { useDeleteConfirmation } from '../../hooks/useDeleteConfirmation';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';

type ColumnInput = BoardInput['columns'][number];

export function ColumnListField({ boardId }: { boardId: string | undefined }) {
  const { t } = useTranslation();
  const { sync } = useSession();
  const confirmDeletion = useDeleteConfirmation();
  const cards = useRecords('cards');
  const { value: columns, setValue: setColumns } = useFormField<ColumnInput[]>('columns');

  function moveColumn(column: ColumnInput, targetIndex: number) {
    const reorderedColumns = columns.filter(other => other !== column);
    reorderedColumns.splice(targetIndex, 0, column);
    setColumns(reorderedColumns);
  }

  async function removeColumn(column: ColumnInput) {
    const remainingColumns = columns.filter(other => other !== column);
    const count = cards.filter(
      card => card.boardId === boardId && card.columnId === column.id,
    ).length;
    const consequence = t('deals.deleteStageMessage', { count, stage: remainingColumns[0]?.name });
    if (count === 0 || (await confirmDeletion(column.name, consequence)))
      setColumns(remainingColumns);
  }

  return (
    <Section title={t('deals.stages')}>
      {columns.map((column, index) => {
        const label = t('deals.stageNumber', { number: index + 1 });
        return (
          // Field names contain the index, so the index is the row's identity.
          <Panel key={index} style={styles.column}>
            <Inline gap="xs">
              <Stack fill>
                <Text variant="label" color="textSecondary">
                  {label}
                </Text>
              </Stack>
              <IconButton
                icon="arrow-up"
                variant="muted"
                label={t('deals.moveStageUp', { stage: column.name })}
                disabled={index === 0}
                onPress={() => moveColumn(column, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                variant="muted"
                label={t('deals.moveStageDown', { stage: column.name })}
                disabled={index === columns.length - 1}
                onPress={() => moveColumn(column, index + 1)}
              />
              <IconButton
                icon="trash-outline"
                variant="muted"
                label={t('deals.deleteStage', { stage: column.name })}
                disabled={columns.length === 1}
                onPress={() => removeColumn(column)}
              />
            </Inline>
            <TextField
              name={`columns[${index}].name`}
              label={label}
              isLabelHidden
              autoCapitalize="sentences"
            />
            <ChoiceField
              name={`columns[${index}].terminal`}
              label={label}
              isLabelHidden
              options={terminalSchema.options}
              getLabel={terminal => t(`deals.terminal.${terminal}`)}
            />
          </Panel>
        );
      })}
      {columns.length < MAX_COLUMN_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('deals.addStage')}
          onPress={() =>
            setColumns([...columns, { id: sync.createId(), name: '', terminal: 'none' }])
          }
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs, padding: spacing.md, paddingTop: 0, paddingBottom: spacing.sm },
});
