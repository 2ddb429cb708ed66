import { RootStack } from '../../navigation/RootStack';
import { BoatBuyersScreen } from './BoatBuyersScreen';
import { BoatDetailScreen } from './BoatDetailScreen';
import { BoatEditorScreen } from './BoatEditorScreen';
import { BoatPhotosScreen } from './BoatPhotosScreen';

export const boatsScreens = (
  <>
    <RootStack.Screen name="BoatDetail" component={BoatDetailScreen} />
    <RootStack.Screen name="BoatEditor" component={BoatEditorScreen} />
    <RootStack.Screen name="BoatPhotos" component={BoatPhotosScreen} />
    <RootStack.Screen name="BoatBuyers" component={BoatBuyersScreen} />
  </>
);
