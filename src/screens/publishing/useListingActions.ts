import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Boat } from '../../domain/boat';
import { findPublishRefusal, type ChannelStatus, type PublishRefusal } from '../../domain/listing';
import { publishBoat, retryPortal, withdrawBoat } from '../../services/publishing';

const REMEDIES = {
  noPhoto: { labelKey: 'boats.addPhotos', routeName: 'BoatPhotos' },
  notAvailable: { labelKey: 'boats.editBoat', routeName: 'BoatEditor' },
} as const;

export function useListingActions(boat: Boat, { channel, listing }: ChannelStatus) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  /** The toggle's position while its request is in flight. */
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const reference = { boatId: boat.id, channelId: channel.id };

  async function explainRefusal(refusal: PublishRefusal) {
    const { labelKey, routeName } = REMEDIES[refusal];
    const isConfirmed = await requestConfirmation({
      title: t(`publishing.refusal.${refusal}`),
      message: t('publishing.requirements'),
      confirmLabel: t(labelKey),
    });
    if (isConfirmed) navigation.navigate(routeName, { boatId: boat.id });
  }

  function trackRequest<Result>(value: boolean, request: Promise<Result>): Promise<Result> {
    setRequestedValue(value);
    return request.finally(() => setRequestedValue(null));
  }

  async function publishListing() {
    const localRefusal = listing ? null : findPublishRefusal(boat.status, boat.photos.length);
    const refusal = localRefusal ?? (await trackRequest(true, publishBoat(session, reference)));
    if (refusal) await explainRefusal(refusal);
  }

  async function withdrawListing() {
    const isConfirmed =
      boat.status !== 'under_offer' ||
      (await requestConfirmation({
        title: t('publishing.withdrawTitle'),
        message: t('publishing.withdrawMessage'),
        confirmLabel: t('publishing.withdraw'),
        isDestructive: true,
      }));
    if (isConfirmed) await trackRequest(false, withdrawBoat(session, reference));
  }

  return {
    isPublished: requestedValue ?? listing !== undefined,
    setPublished: (isPublished: boolean) => (isPublished ? publishListing() : withdrawListing()),
    retryDelivery: () => (listing ? publishListing() : retryPortal(session, channel.id)),
  };
}
