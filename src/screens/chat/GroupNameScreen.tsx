import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { useSession } from '../../context/SessionContext';
import { groupNameInputSchema } from '../../domain/chatContracts';
import type { ScreenProps } from '../../navigation/routes';
import { updateGroup } from '../../services/chat/conversations';
import { ConversationLoader } from './ConversationLoader';

export function GroupNameScreen({ navigation, route }: ScreenProps<'GroupName'>) {
  const { t } = useTranslation();
  const session = useSession();
  const { conversationId } = route.params;

  async function renameGroup({ name }: { name: string }) {
    await updateGroup(session, conversationId, { type: 'rename', name });
    navigation.goBack();
  }

  return (
    <ConversationLoader conversationId={conversationId}>
      {({ name }) => (
        <FormScreen
          title={t('chat.renameGroup')}
          needsConnection
          schema={groupNameInputSchema}
          initialValues={{ name }}
          onSubmit={renameGroup}
        >
          <TextField name="name" label={t('chat.groupName')} enterKeyHint="done" autoFocus />
        </FormScreen>
      )}
    </ConversationLoader>
  );
}
