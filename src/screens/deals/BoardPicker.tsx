import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet, Icon, Inline, Text, Touchable } from '../../components/ui';
import type { Board } from '../../domain/board';
import { useBoards } from '../../hooks/useBoards';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useBoardSummary } from './useBoardSummary';

/** The board's title, which opens the list of boards. */
export function BoardPicker({ board }: { board: Board }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boards = useBoards();
  const isAdmin = useCurrentUser().role === 'admin';
  const summarizeBoard = useBoardSummary();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable label={`${t('deals.boards')}, ${board.name}`} onPress={() => setIsOpen(true)}>
        <Inline>
          <Text variant="screenTitle" numberOfLines={1} style={styles.title}>
            {board.name}
          </Text>
          <Icon name="chevron-down" />
        </Inline>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {summarizeBoard(board.id)}
        </Text>
      </Touchable>
      <ActionSheet
        isOpen={isOpen}
        title={t('deals.boards')}
        onClose={() => setIsOpen(false)}
        actions={[
          ...boards.map(({ id, name }) => ({
            icon: 'albums-outline' as const,
            title: name,
            subtitle: summarizeBoard(id),
            isSelected: id === board.id,
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Deals', params: { boardId: id } }),
          })),
          isAdmin && {
            icon: 'options-outline',
            tone: 'neutral',
            title: t('deals.editBoard'),
            onPress: () => navigation.navigate('BoardEditor', { boardId: board.id }),
          },
          isAdmin && {
            icon: 'add',
            tone: 'neutral',
            title: t('deals.newBoard'),
            onPress: () => navigation.navigate('BoardEditor', {}),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
