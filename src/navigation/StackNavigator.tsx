import { berthsScreens } from '../screens/berths/berthsScreens';
import { boatsScreens } from '../screens/boats/boatsScreens';
import { chatScreens } from '../screens/chat/chatScreens';
import { contactsScreens } from '../screens/contacts/contactsScreens';
import { dealsScreens } from '../screens/deals/dealsScreens';
import { importsScreens } from '../screens/imports/importsScreens';
import { marketplaceScreens } from '../screens/marketplace/marketplaceScreens';
import { publishingScreens } from '../screens/publishing/publishingScreens';
import { quotesScreens } from '../screens/quotes/quotesScreens';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { showsScreens } from '../screens/shows/showsScreens';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function StackNavigator() {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {berthsScreens}
      {boatsScreens}
      {chatScreens}
      {contactsScreens}
      {dealsScreens}
      {importsScreens}
      {marketplaceScreens}
      {publishingScreens}
      {quotesScreens}
      {settingsScreens}
      {showsScreens}
    </RootStack.Navigator>
  );
}
