import { useTranslation } from 'react-i18next';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { EmptyCollectionState } from '../../components/placeholders/EmptyCollectionState';
import {
  ListRow,
  RowGroup,
  RowGroupItem,
  Screen,
  ScreenList,
  ScreenToolbar,
  StackHeader,
} from '../../components/ui';
import { getBoatTitle, getCoverUrl } from '../../domain/boat';
import type { Habits } from '../../domain/contact';
import { useFormat } from '../../hooks/useFormat';
import { formatBoatSpec, formatBrokerPrice } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { createBoatScreen } from './createBoatScreen';
import { RelatedContactRow } from './RelatedContactRow';
import { useBoatRelations } from './useBoatRelations';

export const BoatBuyersScreen = createBoatScreen(function BoatBuyers({ boat }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { buyers } = useBoatRelations(boat);

  function summarizeHabits({ boatTypes, budgetMax, homePort }: Habits): string {
    return joinDetails(
      budgetMax === null
        ? boatTypes.map(type => t(`boats.type.${type}`)).join(', ')
        : t('boats.buyerBudget', { price: formatters.formatPrice(budgetMax) }),
      homePort,
    );
  }

  return (
    <Screen>
      <StackHeader title={t('boats.matchingBuyers')} />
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
      {buyers.length === 0 ? (
        <EmptyCollectionState
          collection="contacts"
          icon="people-outline"
          title={t('boats.noBuyers')}
          message={t(
            boat.status === 'available' ? 'boats.noBuyersMessage' : 'boats.onlyAvailableMatch',
          )}
        />
      ) : (
        <ScreenList
          data={buyers}
          keyExtractor={buyer => buyer.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={buyers.length}>
              <RelatedContactRow contact={item} subtitle={summarizeHabits(item.habits)} />
            </RowGroupItem>
          )}
        />
      )}
    </Screen>
  );
});
