import { RootStack } from '../../navigation/RootStack';
import { ApiKeyListScreen } from './ApiKeyListScreen';
import { NewApiKeyScreen } from './NewApiKeyScreen';
import { PortalDetailScreen } from './PortalDetailScreen';
import { NewPortalScreen, PortalEditorScreen } from './PortalEditorScreen';
import { PortalListScreen } from './PortalListScreen';
import { PublishingScreen } from './PublishingScreen';

export const publishingScreens = (
  <>
    <RootStack.Screen name="Publishing" component={PublishingScreen} />
    <RootStack.Screen name="PortalList" component={PortalListScreen} />
    <RootStack.Screen name="PortalDetail" component={PortalDetailScreen} />
    <RootStack.Screen name="PortalEditor" component={PortalEditorScreen} />
    <RootStack.Screen name="NewPortal" component={NewPortalScreen} />
    <RootStack.Screen name="ApiKeyList" component={ApiKeyListScreen} />
    <RootStack.Screen name="NewApiKey" component={NewApiKeyScreen} />
  </>
);
