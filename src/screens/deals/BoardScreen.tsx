import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { Button, EmptyState, Screen, TabHeader } from '../../components/ui';
import { useBoards } from '../../hooks/useBoards';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsLoaded } from '../../hooks/useRecords';
import type { TabParamList } from '../../navigation/routes';
import { BoardView } from './BoardView';

function NoBoardState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <EmptyState
      icon="albums-outline"
      title={t('deals.noBoardTitle')}
      message={t('deals.noBoardMessage')}
    >
      {isAdmin && (
        <Button
          icon="add"
          label={t('deals.newBoard')}
          onPress={() => navigation.navigate('BoardEditor', {})}
        />
      )}
    </EmptyState>
  );
}

export function BoardScreen({ route }: BottomTabScreenProps<TabParamList, 'Deals'>) {
  const { t } = useTranslation();
  const boards = useBoards();
  const areBoardsLoaded = useIsLoaded('boards');
  const isLoaded = useIsLoaded('cards') && areBoardsLoaded;
  const board = boards.find(({ id }) => id === route.params?.boardId) ?? boards[0];

  if (isLoaded && board) return <BoardView key={board.id} board={board} />;
  return (
    <Screen>
      <TabHeader title={t('common.deals')} />
      {isLoaded ? <NoBoardState /> : <CacheLoadState />}
    </Screen>
  );
}
