import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BoatDetailLayout } from '../../components/boats/BoatDetailLayout';
import { BoatStatusBadge } from '../../components/boats/BoatStatusBadge';
import { ListerPanel } from '../../components/marketplace/ListerPanel';
import { NetworkBadge } from '../../components/marketplace/NetworkBadge';
import { SendBrochureButton } from '../../components/quotes/SendBrochureButton';
import { Button } from '../../components/ui';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { getBoatTitle, type Boat } from '../../domain/boat';
import { useBoat } from '../../hooks/useBoats';
import { createNetworkOffer, deleteNetworkOffer } from '../../services/marketplace';
import { BoatOverview } from './BoatOverview';

/** Another workgroup's boat: read-only, and offered alongside one's own on request. */
export function NetworkBoatDetail({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const showToast = useToast();
  const isOffered = useBoat(boat.id) !== undefined;

  async function startOffering() {
    await createNetworkOffer(session, boat);
    showToast(t('marketplace.offerAdded'));
  }

  async function stopOffering() {
    // The screen closes first, or it would show "No longer available" during the transition.
    navigation.goBack();
    await deleteNetworkOffer(session, boat);
  }

  return (
    <BoatDetailLayout
      boat={boat}
      badges={
        <>
          <NetworkBadge boat={boat} />
          <BoatStatusBadge status={boat.status} />
        </>
      }
      footerAction={
        isOffered ? (
          <SendBrochureButton boat={boat} />
        ) : (
          <Button icon="add" label={t('marketplace.offer')} onPress={startOffering} />
        )
      }
    >
      <ListerPanel collection="boats" id={boat.id} title={getBoatTitle(boat)} />
      {isOffered && <BoatOverview boat={boat} />}
      {isOffered && (
        <Button
          variant="destructiveLink"
          label={t('marketplace.stopOffering')}
          onPress={stopOffering}
        />
      )}
    </BoatDetailLayout>
  );
}
