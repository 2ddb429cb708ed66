import { RootStack } from '../../navigation/RootStack';
import { BoatDetailScreen } from './BoatDetailScreen';
import { BoatEditorScreen } from './BoatEditorScreen';
import { BoatPhotosScreen } from './BoatPhotosScreen';
import {
  BoatBuyersScreen,
  BoatDealsScreen,
  BoatInterestedContactsScreen,
} from './BoatRelationScreens';

export const boatsScreens = (
  <>
    <RootStack.Screen name="BoatDetail" component={BoatDetailScreen} />
    <RootStack.Screen name="BoatEditor" component={BoatEditorScreen} />
    <RootStack.Screen name="BoatPhotos" component={BoatPhotosScreen} />
    <RootStack.Screen name="BoatBuyers" component={BoatBuyersScreen} />
    <RootStack.Screen name="BoatInterestedContacts" component={BoatInterestedContactsScreen} />
    <RootStack.Screen name="BoatDeals" component={BoatDealsScreen} />
  </>
);
