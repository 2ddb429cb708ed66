import { useTranslation } from 'react-i18next';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { SharingRow } from '../../components/marketplace/SharingRow';
import { ListRow } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { getBoatTitle, getCoverUrl, isOnMarketplace, type Boat } from '../../domain/boat';
import { useFormat } from '../../hooks/useFormat';
import { formatBrokerPrice } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { updateBoat } from '../../services/boats';

export function BoatSharingRow({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const session = useSession();
  const price = formatBrokerPrice(boat, t, useFormat());
  return (
    <SharingRow
      collection="boats"
      isShared={boat.sharedToMarketplace}
      isHidden={!isOnMarketplace(boat)}
      preview={
        <ListRow
          title={getBoatTitle(boat)}
          subtitle={joinDetails(price, boat.year, boat.location.town)}
          leading={<BoatThumbnail url={getCoverUrl(boat)} />}
        />
      }
      onChange={sharedToMarketplace => updateBoat(session, boat, { sharedToMarketplace })}
    />
  );
}
