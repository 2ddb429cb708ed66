import type { InitialState } from '@react-navigation/native';
import type { RootStackParamList, TabParamList } from '../src/navigation/routes';

type StackRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** A tab's name, or a screen to open above the tabs. */
export type InitialRoute = keyof TabParamList | StackRoute;

export function createNavigationState(route: InitialRoute): InitialState {
  return typeof route === 'string'
    ? { routes: [{ name: 'Tabs', state: { routes: [{ name: route }] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}
