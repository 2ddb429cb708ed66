import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ui';
import { resolveColumn, type Board } from '../../domain/board';
import type { Card } from '../../domain/card';
import { TERMINAL_STYLES } from './terminalStyles';
import { useMoveCard } from './useMoveCard';

export function MoveCardSheet({
  board,
  card,
  onClose,
}: {
  board: Board;
  card: Card;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const moveCard = useMoveCard(board);
  const currentColumn = resolveColumn(board, card.columnId);
  return (
    <ActionSheet
      isOpen
      title={t('deals.moveTo')}
      onClose={onClose}
      actions={board.columns.map(column => ({
        ...TERMINAL_STYLES[column.terminal],
        title: column.name,
        isSelected: column === currentColumn,
        onPress: () =>
          column !== currentColumn && moveCard(card, { columnId: column.id, index: 0 }),
      }))}
    />
  );
}
