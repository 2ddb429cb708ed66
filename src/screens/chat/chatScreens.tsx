import { RootStack } from '../../navigation/RootStack';
import { AddGroupMemberScreen } from './AddGroupMemberScreen';
import { ConversationScreen } from './ConversationScreen';
import { GroupInfoScreen } from './GroupInfoScreen';
import { GroupNameScreen } from './GroupNameScreen';
import { NewChatScreen } from './NewChatScreen';
import { NewGroupScreen } from './NewGroupScreen';
import { PdfAttachmentScreen } from './PdfAttachmentScreen';

export const chatScreens = (
  <>
    <RootStack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.conversationId}
    />
    <RootStack.Screen name="NewChat" component={NewChatScreen} />
    <RootStack.Screen name="NewGroup" component={NewGroupScreen} />
    <RootStack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <RootStack.Screen name="GroupName" component={GroupNameScreen} />
    <RootStack.Screen name="AddGroupMember" component={AddGroupMemberScreen} />
    <RootStack.Screen name="PdfAttachment" component={PdfAttachmentScreen} />
  </>
);
