import { useNavigation } from '@react-navigation/native';
import { resolveColumn } from '../../domain/board';
import type { Card } from '../../domain/card';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { IconAvatar, ListRow } from '../ui';
import { DeadlineBadge } from './DeadlineBadge';

/** A deal in a list outside its board. It opens the card. */
export function DealRow({ card }: { card: Card }) {
  const navigation = useNavigation();
  const { formatPrice } = useFormat();
  const board = useRecord('boards', card.boardId);
  return (
    <ListRow
      title={card.title}
      subtitle={joinDetails(
        board && resolveColumn(board, card.columnId).name,
        card.valueEur !== null && formatPrice(card.valueEur),
      )}
      leading={<IconAvatar icon="albums-outline" />}
      trailing={card.deadline !== null && <DeadlineBadge deadline={card.deadline} />}
      onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}
    />
  );
}
