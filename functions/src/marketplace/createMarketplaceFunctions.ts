import { onDocumentWritten } from 'firebase-functions/firestore';
import { getMarketplaceListerContract } from '../../../src/domain/marketplace';
import { createDeletionTrigger } from '../deletion/createDeletionTrigger';
import { createCallable } from '../shared/createCallable';
import { getMarketplaceLister } from './getMarketplaceLister';
import { refreshNetworkOffer, refreshOffersOfBoat } from './refreshNetworkOffer';

export function createMarketplaceFunctions() {
  return {
    getMarketplaceLister: createCallable(getMarketplaceListerContract, (_caller, item) =>
      getMarketplaceLister(item),
    ),
    onNetworkOfferWritten: onDocumentWritten(
      { document: 'networkOffers/{offerId}', retry: true },
      async ({ data }) => {
        if (data?.after.exists) await refreshNetworkOffer(data.after.ref);
      },
    ),
    onSharedBoatWritten: onDocumentWritten(
      { document: 'boats/{boatId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('sharedToMarketplace') === true)
          await refreshOffersOfBoat(params.boatId);
      },
    ),
    onNetworkOfferDeleted: createDeletionTrigger('networkOffers/{offerId}'),
    onBerthDeleted: createDeletionTrigger('berths/{berthId}'),
  };
}
