import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();

type RootStackNavigator = typeof RootStack;

// Gives useNavigation() the route list.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStackNavigator {}
}
