import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { DeadlineBadge } from '../../components/deals/DeadlineBadge';
import { ReassignButton } from '../../components/members/ReassignButton';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncBadge } from '../../components/sync/SyncBadge';
import {
  Avatar,
  Badge,
  Button,
  IconButton,
  Inline,
  LabeledValue,
  ListRow,
  Panel,
  RowGroup,
  Screen,
  ScreenContent,
  ScreenFooter,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { resolveColumn } from '../../domain/board';
import { getBoatTitle, getCoverUrl } from '../../domain/boat';
import { isCardOpen } from '../../domain/card';
import { useBoat } from '../../hooks/useBoats';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { deleteCard } from '../../services/cards';
import { MoveCardSheet } from './MoveCardSheet';
import { PriorityBadge } from './PriorityBadge';
import { StageTrack } from './StageTrack';
import { TERMINAL_STYLES } from './terminalStyles';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormat();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const card = useRecord('cards', route.params.cardId);
  const board = useRecord('boards', card?.boardId);
  const contact = useRecord('contacts', card?.contactId);
  const owner = useRecord('users', card?.ownerUserId);
  const boat = useBoat(card?.boatId);
  const [isMoveMenuOpen, setIsMoveMenuOpen] = useState(false);
  if (!card || !board) return <MissingRecordScreen collection="cards" />;

  const column = resolveColumn(board, card.columnId);
  const isOwner = card.ownerUserId === session.userId;

  const confirmAndDelete = () =>
    deleteAndClose(card.title, t('deals.deleteDealMessage'), () => deleteCard(session, card));

  return (
    <Screen>
      <StackHeader title={board.name}>
        {isOwner && (
          <Button
            variant="link"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CardEditor', { cardId: card.id })}
          />
        )}
        {isOwner && (
          <IconButton
            icon="trash-outline"
            label={t('deals.deleteDeal')}
            onPress={confirmAndDelete}
          />
        )}
        <ReassignButton
          record={{ collection: 'cards', id: card.id, boardId: board.id }}
          ownerUserId={card.ownerUserId}
        />
      </StackHeader>
      <OfflineBanner />
      <ScreenContent>
        <Stack gap="sm">
          <Text variant="title" role="heading">
            {card.title}
          </Text>
          <Inline wrap>
            <Badge tone={TERMINAL_STYLES[column.terminal].tone} label={column.name} />
            <PriorityBadge priority={card.priority} />
            {isCardOpen(card, board) && card.deadline !== null && (
              <DeadlineBadge deadline={card.deadline} />
            )}
            <SyncBadge collection="cards" id={card.id} />
          </Inline>
        </Stack>
        <Panel>
          <StageTrack board={board} currentColumn={column} />
          <Inline>
            <LabeledValue
              style={styles.value}
              label={t('deals.value')}
              value={card.valueEur === null ? '–' : formatPrice(card.valueEur)}
            />
            <LabeledValue
              style={styles.value}
              label={t('deals.deadline')}
              value={card.deadline === null ? '–' : formatDate(card.deadline)}
            />
          </Inline>
        </Panel>
        <RowGroup>
          {contact && (
            <ListRow
              title={contact.name}
              subtitle={t('deals.contact')}
              leading={<Avatar name={contact.name} />}
              hasChevron
              onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
            />
          )}
          {boat && (
            <ListRow
              title={getBoatTitle(boat)}
              subtitle={t('deals.boat')}
              leading={<BoatThumbnail url={getCoverUrl(boat)} />}
              hasChevron
              onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
            />
          )}
          {owner && (
            <ListRow
              title={owner.name}
              subtitle={t(isOwner ? 'deals.owner' : 'deals.managedByColleague')}
              leading={<Avatar name={owner.name} />}
            />
          )}
        </RowGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="swap-horizontal"
          label={t('deals.moveTo')}
          onPress={() => setIsMoveMenuOpen(true)}
        />
      </ScreenFooter>
      {isMoveMenuOpen && (
        <MoveCardSheet board={board} card={card} onClose={() => setIsMoveMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
