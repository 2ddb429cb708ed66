import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/ui';
import { useUnreadMessageCount } from '../context/ChatContext';
import { BoatListScreen } from '../screens/boats/BoatListScreen';
import { ConversationListScreen } from '../screens/chat/ConversationListScreen';
import { ContactListScreen } from '../screens/contacts/ContactListScreen';
import { BoardScreen } from '../screens/deals/BoardScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName, activeIcon: IconName) {
  return {
    title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={22}
        color={focused ? 'primary' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const unreadCount = useUnreadMessageCount();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen
        name="Today"
        component={TodayScreen}
        options={createTabOptions(t('common.today'), 'sunny-outline', 'sunny')}
      />
      <Tab.Screen
        name="Contacts"
        component={ContactListScreen}
        options={createTabOptions(t('common.contacts'), 'people-outline', 'people')}
      />
      <Tab.Screen
        name="Boats"
        component={BoatListScreen}
        options={createTabOptions(t('common.boats'), 'boat-outline', 'boat')}
      />
      <Tab.Screen
        name="Deals"
        component={BoardScreen}
        options={createTabOptions(t('common.deals'), 'albums-outline', 'albums')}
      />
      <Tab.Screen
        name="Chats"
        component={ConversationListScreen}
        options={{
          ...createTabOptions(t('common.chats'), 'chatbubbles-outline', 'chatbubbles'),
          tabBarBadge: unreadCount,
        }}
      />
    </Tab.Navigator>
  );
}
