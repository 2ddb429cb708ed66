import { RootStack } from '../../navigation/RootStack';
import { BerthDetailScreen } from './BerthDetailScreen';
import { BerthEditorScreen } from './BerthEditorScreen';
import { BerthListScreen } from './BerthListScreen';

export const berthsScreens = (
  <>
    <RootStack.Screen name="BerthList" component={BerthListScreen} />
    <RootStack.Screen name="BerthDetail" component={BerthDetailScreen} />
    <RootStack.Screen name="BerthEditor" component={BerthEditorScreen} />
  </>
);
