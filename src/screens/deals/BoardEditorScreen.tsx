import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { IconButton } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { boardInputSchema, type Board, type BoardInput } from '../../domain/board';
import { createDefaultBoard } from '../../domain/defaultBoard';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { useFormat } from '../../hooks/useFormat';
import { useEditedRecord, useIsLoaded, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createBoard, deleteBoard, updateBoard } from '../../services/boards';
import { ColumnListField } from './ColumnListField';

/** Offered for a board that has no cards and is not the last one. */
function DeleteBoardButton({ board }: { board: Board }) {
  const { t } = useTranslation();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const hasCards = useRecords('cards').some(card => card.boardId === board.id);
  const isLastBoard = useRecords('boards').length === 1;

  const confirmAndDelete = () =>
    deleteAndClose(board.name, t('deals.deleteBoardMessage'), () => deleteBoard(session, board));

  return hasCards || isLastBoard ? null : (
    <IconButton icon="trash-outline" label={t('deals.deleteBoard')} onPress={confirmAndDelete} />
  );
}

export function BoardEditorScreen({ route, navigation }: ScreenProps<'BoardEditor'>) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const session = useSession();
  const board = useEditedRecord('boards', route.params.boardId);
  // Whether a board or a column can be deleted depends on its cards.
  const areCardsLoaded = useIsLoaded('cards');
  if (route.params.boardId && !(board && areCardsLoaded))
    return <MissingRecordScreen collection="cards" />;

  async function saveBoard(input: BoardInput) {
    if (board) {
      await updateBoard(session, board, input);
      navigation.goBack();
    } else {
      const boardId = await createBoard(session, input);
      navigation.popTo('Tabs', { screen: 'Deals', params: { boardId } });
    }
  }

  return (
    <FormScreen
      title={t(board ? 'deals.editBoard' : 'deals.newBoard')}
      schema={boardInputSchema}
      initialValues={board ?? { ...createDefaultBoard(locale), name: '' }}
      onSubmit={saveBoard}
      headerControls={board && <DeleteBoardButton board={board} />}
    >
      <TextField name="name" label={t('deals.boardName')} autoCapitalize="sentences" />
      <ColumnListField boardId={board?.id} />
    </FormScreen>
  );
}
