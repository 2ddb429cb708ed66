import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconButton, Screen, TabHeader } from '../../components/ui';
import type { Board } from '../../domain/board';
import { groupCardsByColumn } from '../../domain/cardOrder';
import { useRecords } from '../../hooks/useRecords';
import { BoardColumns } from './BoardColumns';
import { BoardPicker } from './BoardPicker';
import { ColumnChips } from './ColumnChips';
import { useBoardViewport } from './useBoardViewport';

export function BoardView({ board }: { board: Board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cards = useRecords('cards');
  const cardsByColumn = useMemo(
    () => [...groupCardsByColumn(board, cards).values()],
    [board, cards],
  );
  const viewport = useBoardViewport(board.columns.length);
  const columnId = board.columns[viewport.visibleColumnIndex]?.id;

  return (
    <Screen>
      <TabHeader title={<BoardPicker board={board} />}>
        <IconButton
          icon="add"
          variant="primary"
          label={t('deals.newDeal')}
          onPress={() => navigation.navigate('CardEditor', { boardId: board.id, columnId })}
        />
      </TabHeader>
      <OfflineBanner />
      <ColumnChips
        labels={board.columns.map(({ name }, index) => `${name} ${cardsByColumn[index]?.length}`)}
        selectedIndex={viewport.visibleColumnIndex}
        onSelect={viewport.scrollToColumn}
      />
      <BoardColumns board={board} cardsByColumn={cardsByColumn} viewport={viewport} />
    </Screen>
  );
}
