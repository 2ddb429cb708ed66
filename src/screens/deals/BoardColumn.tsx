import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Icon, IconAvatar, Inline, Stack, Text } from '../../components/ui';
import type { Column } from '../../domain/board';
import { sumCardValues, type Card } from '../../domain/card';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { CardRow } from './CardRow';
import { TERMINAL_STYLES } from './terminalStyles';
import { COLUMN_HEADER_HEIGHT } from './useBoardViewport';

interface BoardColumnProps {
  listRef: Ref<FlashListRef<Card>>;
  boardId: string;
  column: Column;
  cards: Card[];
  width: number;
  draggedCardId: string | undefined;
  isHighlighted: boolean;
  onOpenCard: (card: Card) => void;
  onOpenMoveMenu: (card: Card) => void;
}

function EmptyColumn({ boardId, columnId }: { boardId: string; columnId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="md" style={styles.empty}>
      <IconAvatar icon="albums-outline" size={72} />
      <Text variant="section" align="center">
        {t('deals.emptyColumnTitle')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('deals.emptyColumnMessage')}
      </Text>
      <Button
        icon="add"
        label={t('deals.addDeal')}
        onPress={() => navigation.navigate('CardEditor', { boardId, columnId })}
      />
    </Stack>
  );
}

export function BoardColumn({
  listRef,
  boardId,
  column,
  cards,
  width,
  draggedCardId,
  isHighlighted,
  onOpenCard,
  onOpenMoveMenu,
}: BoardColumnProps) {
  const { colors } = useTheme();
  const { formatPrice } = useFormat();
  const { icon, tone } = TERMINAL_STYLES[column.terminal];
  const surfaceStyle = isHighlighted
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.inset, borderColor: colors.border };

  return (
    <View testID={`column-${column.id}`} style={[styles.column, { width }, surfaceStyle]}>
      <Inline style={styles.header}>
        <Inline fill>
          {column.terminal !== 'none' && <Icon name={icon} size={18} color={tone} />}
          <Text
            variant="rowTitle"
            role="heading"
            color={isHighlighted ? 'primary' : 'text'}
            numberOfLines={1}
            style={styles.name}
          >
            {column.name}
          </Text>
          <Badge tone="primary" label={String(cards.length)} />
        </Inline>
        <Text variant="label" color="textSecondary">
          {formatPrice(sumCardValues(cards))}
        </Text>
      </Inline>
      <FlashList
        ref={listRef}
        data={cards}
        keyExtractor={card => card.id}
        scrollEnabled={draggedCardId === undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<EmptyColumn boardId={boardId} columnId={column.id} />}
        renderItem={({ item }) => (
          <CardRow
            card={item}
            isPlaceholder={item.id === draggedCardId}
            onOpen={onOpenCard}
            onOpenMoveMenu={onOpenMoveMenu}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  header: { height: COLUMN_HEADER_HEIGHT, paddingHorizontal: spacing.md },
  name: { flexShrink: 1 },
  empty: { alignItems: 'center', padding: spacing.xxl, paddingTop: 56 },
});
