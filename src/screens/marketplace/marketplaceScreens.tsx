import { RootStack } from '../../navigation/RootStack';
import { MarketplaceScreen } from './MarketplaceScreen';
import { SharedBerthScreen } from './SharedBerthScreen';
import { SharedBoatScreen } from './SharedBoatScreen';

export const marketplaceScreens = (
  <>
    <RootStack.Screen name="Marketplace" component={MarketplaceScreen} />
    <RootStack.Screen name="SharedBoat" component={SharedBoatScreen} />
    <RootStack.Screen name="SharedBerth" component={SharedBerthScreen} />
  </>
);
