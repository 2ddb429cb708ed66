import { RootStack } from '../../navigation/RootStack';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const importsScreens = (
  <>
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="Export" component={ExportScreen} />
  </>
);
