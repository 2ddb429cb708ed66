import type { ComponentType } from 'react';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import type { Boat } from '../../domain/boat';
import { useBoat } from '../../hooks/useBoats';

/** Returns a screen that renders `Content` while the boat in its route exists. */
export function createBoatScreen(Content: ComponentType<{ boat: Boat }>) {
  return function BoatScreen({ route }: { route: { params: { boatId: string } } }) {
    const boat = useBoat(route.params.boatId);
    return boat ? (
      <Content key={boat.id} boat={boat} />
    ) : (
      // `networkOffers` loads after `boats`, and the boat can be in either.
      <MissingRecordScreen collection="networkOffers" />
    );
  };
}
