import { RootStack } from '../../navigation/RootStack';
import { ContactDetailScreen } from './ContactDetailScreen';
import { ContactEditorScreen } from './ContactEditorScreen';
import { NoteEditorScreen } from './NoteEditorScreen';

export const contactsScreens = (
  <>
    <RootStack.Screen name="ContactDetail" component={ContactDetailScreen} />
    <RootStack.Screen name="ContactEditor" component={ContactEditorScreen} />
    <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
  </>
);
