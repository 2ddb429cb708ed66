import { RootStack } from '../../navigation/RootStack';
import { ReceptionDeskScreen } from './ReceptionDeskScreen';
import { ShowDetailScreen } from './ShowDetailScreen';
import { ShowEditorScreen } from './ShowEditorScreen';
import { ShowListScreen } from './ShowListScreen';

export const showsScreens = (
  <>
    <RootStack.Screen name="ShowList" component={ShowListScreen} />
    <RootStack.Screen name="ShowDetail" component={ShowDetailScreen} />
    <RootStack.Screen name="ShowEditor" component={ShowEditorScreen} />
    <RootStack.Screen name="ReceptionDesk" component={ReceptionDeskScreen} />
  </>
);
