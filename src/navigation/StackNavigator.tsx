import { boatsScreens } from '../screens/boats/boatsScreens';
import { chatScreens } from '../screens/chat/chatScreens';
import { contactsScreens } from '../screens/contacts/contactsScreens';
import { dealsScreens } from '../screens/deals/dealsScreens';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { todayScreens } from '../screens/today/todayScreens';
import { RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';

export function StackNavigator() {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {boatsScreens}
      {chatScreens}
      {contactsScreens}
      {dealsScreens}
      {settingsScreens}
      {todayScreens}
    </RootStack.Navigator>
  );
}
