import { RootStack } from '../../navigation/RootStack';
import { CompanyEditorScreen } from './CompanyEditorScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MemberListScreen } from './MemberListScreen';
import { PasswordEditorScreen } from './PasswordEditorScreen';
import { PendingEditsScreen } from './PendingEditsScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { SettingsMenuScreen } from './SettingsMenuScreen';

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" component={SettingsMenuScreen} />
    <RootStack.Screen name="Profile" component={ProfileEditorScreen} />
    <RootStack.Screen name="PasswordEditor" component={PasswordEditorScreen} />
    <RootStack.Screen name="PendingEdits" component={PendingEditsScreen} />
    <RootStack.Screen name="CompanyEditor" component={CompanyEditorScreen} />
    <RootStack.Screen name="MemberList" component={MemberListScreen} />
    <RootStack.Screen name="MemberDetail" component={MemberDetailScreen} />
  </>
);
