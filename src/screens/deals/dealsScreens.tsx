import { RootStack } from '../../navigation/RootStack';
import { BoardEditorScreen } from './BoardEditorScreen';
import { BoardListScreen } from './BoardListScreen';
import { CardDetailScreen } from './CardDetailScreen';
import { CardEditorScreen } from './CardEditorScreen';

export const dealsScreens = (
  <>
    <RootStack.Screen name="CardDetail" component={CardDetailScreen} />
    <RootStack.Screen name="CardEditor" component={CardEditorScreen} />
    <RootStack.Screen name="BoardList" component={BoardListScreen} />
    <RootStack.Screen name="BoardEditor" component={BoardEditorScreen} />
  </>
);
