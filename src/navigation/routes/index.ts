import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BoatsRoutes } from './boats';
import type { ChatRoutes } from './chat';
import type { ContactsRoutes } from './contacts';
import type { DealsRoutes } from './deals';
import type { SettingsRoutes } from './settings';
import type { TodayRoutes } from './today';

export type TabParamList = {
  Today: undefined;
  Contacts: undefined;
  Boats: undefined;
  Deals: { boardId: string } | undefined;
  Chats: undefined;
};

/** Every route. Parameters are ids, never records. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BoatsRoutes &
  ChatRoutes &
  ContactsRoutes &
  DealsRoutes &
  SettingsRoutes &
  TodayRoutes;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
