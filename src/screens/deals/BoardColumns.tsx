import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Board } from '../../domain/board';
import type { Card } from '../../domain/card';
import { useAction } from '../../hooks/useAction';
import { spacing } from '../../theme/tokens';
import { BoardColumn } from './BoardColumn';
import { DraggedCard } from './DraggedCard';
import { MoveCardSheet } from './MoveCardSheet';
import { BOARD_PADDING, COLUMN_GAP, type BoardViewport } from './useBoardViewport';
import { listDisplayedCards, useCardDrag } from './useCardDrag';
import { useMoveCard } from './useMoveCard';

interface BoardColumnsProps {
  board: Board;
  cardsByColumn: Card[][];
  viewport: BoardViewport;
}

export function BoardColumns({ board, cardsByColumn, viewport }: BoardColumnsProps) {
  const navigation = useNavigation();
  const { runAction } = useAction();
  const moveCard = useMoveCard(board);
  const [menuCard, setMenuCard] = useState<Card | null>(null);
  const openCard = useCallback(
    (card: Card) => navigation.navigate('CardDetail', { cardId: card.id }),
    [navigation],
  );

  const { gesture, drag, pointer } = useCardDrag({
    viewport,
    cardsByColumn,
    onOpen: openCard,
    onDrop(card, { columnIndex, rowIndex }) {
      const column = board.columns[columnIndex];
      if (column) runAction(() => moveCard(card, { columnId: column.id, index: rowIndex }));
    },
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View style={styles.board} onLayout={viewport.recordLayout}>
          <ScrollView
            ref={viewport.scrollViewRef}
            horizontal
            scrollEnabled={drag === null}
            snapToInterval={viewport.columnInterval}
            decelerationRate="fast"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={viewport.recordScroll}
            contentContainerStyle={styles.columns}
          >
            {board.columns.map((column, index) => (
              <BoardColumn
                key={column.id}
                listRef={list => void viewport.listsByColumnIndex.set(index, list)}
                boardId={board.id}
                column={column}
                cards={listDisplayedCards(cardsByColumn[index] ?? [], index, drag)}
                width={viewport.columnWidth}
                draggedCardId={drag?.card.id}
                isHighlighted={
                  drag?.target.columnIndex === index && drag.origin.columnIndex !== index
                }
                onOpenCard={openCard}
                onOpenMoveMenu={setMenuCard}
              />
            ))}
          </ScrollView>
          {drag && <DraggedCard drag={drag} pointer={pointer} columnWidth={viewport.columnWidth} />}
        </View>
      </GestureDetector>
      {menuCard && (
        <MoveCardSheet board={board} card={menuCard} onClose={() => setMenuCard(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginVertical: spacing.sm },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
});
