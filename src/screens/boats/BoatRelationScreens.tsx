import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { DealRow } from '../../components/deals/DealRow';
import {
  EmptyState,
  ListRow,
  RowGroup,
  RowGroupItem,
  Screen,
  ScreenList,
  ScreenToolbar,
  StackHeader,
} from '../../components/ui';
import { getBoatTitle, getCoverUrl, type Boat } from '../../domain/boat';
import { useFormat } from '../../hooks/useFormat';
import { formatBoatSpec, formatBrokerPrice } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { createBoatScreen } from './createBoatScreen';
import { RelatedContactRow } from './RelatedContactRow';
import { useBoatRelations } from './useBoatRelations';

interface RelationListProps<Item> {
  boat: Boat;
  title: string;
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  emptyState?: ReactNode;
}

function RelationList<Item extends { id: string }>({
  boat,
  title,
  items,
  renderRow,
  emptyState,
}: RelationListProps<Item>) {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenToolbar>
        <RowGroup>
          <ListRow
            title={getBoatTitle(boat)}
            subtitle={joinDetails(
              formatBoatSpec(boat, 'lengthM', t, formatters),
              formatBrokerPrice(boat, t, formatters),
            )}
            leading={<BoatThumbnail url={getCoverUrl(boat)} />}
          />
        </RowGroup>
      </ScreenToolbar>
      {items.length === 0 ? (
        emptyState
      ) : (
        <ScreenList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={items.length}>
              {renderRow(item)}
            </RowGroupItem>
          )}
        />
      )}
    </Screen>
  );
}

export const BoatBuyersScreen = createBoatScreen(function BoatBuyers({ boat }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <RelationList
      boat={boat}
      title={t('boats.matchingBuyers')}
      items={useBoatRelations(boat).buyers}
      renderRow={contact => {
        const { budgetMax, homePort } = contact.habits;
        const budget =
          budgetMax !== null && t('boats.buyerBudget', { price: formatPrice(budgetMax) });
        return <RelatedContactRow contact={contact} subtitle={joinDetails(budget, homePort)} />;
      }}
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t('boats.noBuyers')}
          message={t(
            boat.status === 'available' ? 'boats.noBuyersMessage' : 'boats.onlyAvailableMatch',
          )}
        />
      }
    />
  );
});

export const BoatInterestedContactsScreen = createBoatScreen(function InterestedContacts({ boat }) {
  const { t } = useTranslation();
  return (
    <RelationList
      boat={boat}
      title={t('boats.interestedContacts')}
      items={useBoatRelations(boat).interestedContacts}
      renderRow={contact => <RelatedContactRow contact={contact} />}
    />
  );
});

export const BoatDealsScreen = createBoatScreen(function BoatDeals({ boat }) {
  const { t } = useTranslation();
  return (
    <RelationList
      boat={boat}
      title={t('boats.openDeals')}
      items={useBoatRelations(boat).cards}
      renderRow={card => <DealRow card={card} />}
    />
  );
});
