import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BerthsRoutes } from './berths';
import type { BoatsRoutes } from './boats';
import type { ChatRoutes } from './chat';
import type { ContactsRoutes } from './contacts';
import type { DealsRoutes } from './deals';
import type { ImportsRoutes } from './imports';
import type { MarketplaceRoutes } from './marketplace';
import type { PublishingRoutes } from './publishing';
import type { QuotesRoutes } from './quotes';
import type { SettingsRoutes } from './settings';
import type { ShowsRoutes } from './shows';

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
} & BerthsRoutes &
  BoatsRoutes &
  ChatRoutes &
  ContactsRoutes &
  DealsRoutes &
  ImportsRoutes &
  MarketplaceRoutes &
  PublishingRoutes &
  QuotesRoutes &
  SettingsRoutes &
  ShowsRoutes;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
