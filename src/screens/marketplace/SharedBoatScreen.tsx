import { boatSchema } from '../../domain/boat';
import type { ScreenProps } from '../../navigation/routes';
import { NetworkBoatDetail } from '../boats/NetworkBoatDetail';
import { SharedRecordLoader } from './SharedRecordLoader';

export function SharedBoatScreen({ route }: ScreenProps<'SharedBoat'>) {
  return (
    <SharedRecordLoader
      collection="boats"
      id={route.params.boatId}
      schema={boatSchema}
      renderScreen={boat => <NetworkBoatDetail boat={boat} />}
    />
  );
}
