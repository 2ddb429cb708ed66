import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncBadge } from '../../components/sync/SyncBadge';
import {
  Button,
  IconAvatar,
  Inline,
  ListRow,
  RowGroup,
  Screen,
  ScreenContent,
  StackHeader,
} from '../../components/ui';
import { useBoards } from '../../hooks/useBoards';
import { useIsLoaded } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useBoardSummary } from './useBoardSummary';

export function BoardListScreen({ navigation }: ScreenProps<'BoardList'>) {
  const { t } = useTranslation();
  const boards = useBoards();
  const isLoaded = useIsLoaded('boards', 'cards');
  const summarizeBoard = useBoardSummary();
  return (
    <Screen>
      <StackHeader title={t('deals.boards')} />
      <OfflineBanner />
      {isLoaded ? (
        <ScreenContent>
          <RowGroup>
            {boards.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={summarizeBoard(id)}
                leading={<IconAvatar icon="albums-outline" />}
                hasChevron
                onPress={() => navigation.navigate('BoardEditor', { boardId: id })}
              >
                <Inline>
                  <SyncBadge collection="boards" id={id} />
                </Inline>
              </ListRow>
            ))}
          </RowGroup>
          <Button
            variant="secondary"
            icon="add"
            label={t('deals.newBoard')}
            onPress={() => navigation.navigate('BoardEditor', {})}
          />
        </ScreenContent>
      ) : (
        <CacheLoadState />
      )}
    </Screen>
  );
}
