import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { Screen, TabHeader } from '../../components/ui';
import { useBoards } from '../../hooks/useBoards';
import { useIsLoaded } from '../../hooks/useRecords';
import type { TabParamList } from '../../navigation/routes';
import { BoardView } from './BoardView';
import { NoBoardState } from './NoBoardState';

export function BoardScreen({ route }: BottomTabScreenProps<TabParamList, 'Deals'>) {
  const { t } = useTranslation();
  const boards = useBoards();
  const areCardsLoaded = useIsLoaded('cards');
  const board = boards.find(({ id }) => id === route.params?.boardId) ?? boards[0];

  if (areCardsLoaded && board) return <BoardView key={board.id} board={board} />;
  return (
    <Screen>
      <TabHeader title={t('common.deals')} />
      {board ? <CacheLoadState /> : <NoBoardState />}
    </Screen>
  );
}
