import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListerRow } from '../../components/marketplace/ListerRow';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { DealRow } from '../../components/deals/DealRow';
import { BoatInterestRow } from '../../components/publishing/BoatInterestRow';
import { PublishingRow } from '../../components/publishing/PublishingRow';
import { Button, IconAvatar, ListRow, RowGroup } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { MAX_PHOTO_COUNT, type Boat } from '../../domain/boat';
import { useBoatPhotos } from '../../hooks/useBoatPhotos';
import { joinDetails } from '../../i18n/joinDetails';
import { BoatSharingRow } from './BoatSharingRow';
import { RelatedContactRow } from './RelatedContactRow';
import { useBoatRelations } from './useBoatRelations';

const PREVIEW_ROW_COUNT = 3;

function PhotosRow({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useBoatPhotos(boat);
  const uploadCount = photos.filter(photo => photo.upload).length;
  return (
    <ListRow
      title={t('boats.field.photos')}
      subtitle={joinDetails(
        t('boats.photoUsage', { number: photos.length, limit: MAX_PHOTO_COUNT }),
        uploadCount > 0 && t('boats.notUploadedCount', { count: uploadCount }),
      )}
      leading={<IconAvatar icon="images-outline" tone={uploadCount > 0 ? 'warning' : 'primary'} />}
      hasChevron
      onPress={() => navigation.navigate('BoatPhotos', { boatId: boat.id })}
    />
  );
}

/** The rows of the boat screen that lead elsewhere: buyers, photos, owners, interest and deals. */
export function BoatOverview({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { buyers, owners, interestedContacts, cards } = useBoatRelations(boat);
  const isOwnBoat = boat.workgroupId === useSession().workgroupId;
  const buyerNames = buyers
    .slice(0, 2)
    .map(buyer => buyer.name)
    .join(', ');
  const buyerSummary = buyers.length > 2 ? `${buyerNames}…` : buyerNames;

  return (
    <>
      <RowGroup>
        <ListRow
          title={
            buyers.length > 0
              ? t('boats.buyerCount', { count: buyers.length })
              : t('boats.noBuyers')
          }
          subtitle={boat.status === 'available' ? buyerSummary : t('boats.onlyAvailableMatch')}
          leading={
            <IconAvatar icon="people-outline" tone={buyers.length > 0 ? 'success' : 'neutral'} />
          }
          hasChevron
          onPress={() => navigation.navigate('BoatBuyers', { boatId: boat.id })}
        />
        {isOwnBoat && <PublishingRow boat={boat} />}
        {isOwnBoat && <BoatInterestRow boat={boat} />}
        {isOwnBoat && <PhotosRow boat={boat} />}
        {isOwnBoat && <BoatSharingRow boat={boat} />}
        {owners.map(owner => (
          <RelatedContactRow
            key={owner.id}
            contact={owner}
            subtitle={t('boats.field.ownerContactId')}
          />
        ))}
        {isOwnBoat && <ListerRow listerUserId={boat.listerUserId} />}
      </RowGroup>
      {cards.length > 0 && (
        <PreviewSection
          title={t('contacts.openDeals')}
          items={cards}
          previewCount={PREVIEW_ROW_COUNT}
          getKey={card => card.id}
          renderRow={card => <DealRow card={card} />}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('deals.newDeal')}
        onPress={() => navigation.navigate('CardEditor', { boatId: boat.id })}
      />
      {interestedContacts.length > 0 && (
        <PreviewSection
          title={t('boats.interestedContacts')}
          items={interestedContacts}
          previewCount={PREVIEW_ROW_COUNT}
          getKey={contact => contact.id}
          renderRow={contact => <RelatedContactRow contact={contact} />}
        />
      )}
    </>
  );
}
