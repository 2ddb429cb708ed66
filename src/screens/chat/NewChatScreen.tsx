import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconAvatar, ListRow, RowGroup, Screen, StackHeader } from '../../components/ui';
import { useDirectConversationId } from '../../hooks/useOpenDirectConversation';
import type { ScreenProps } from '../../navigation/routes';
import { UserDirectory } from './UserDirectory';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>) {
  const { t } = useTranslation();
  const getConversationId = useDirectConversationId();

  async function openConversation(userId: string) {
    const conversationId = await getConversationId(userId);
    if (navigation.isFocused()) navigation.replace('Conversation', { conversationId });
  }

  return (
    <Screen>
      <StackHeader title={t('chat.newChat')} />
      <OfflineBanner message={t('common.needsConnection')} />
      <UserDirectory
        onSelect={({ id }) => openConversation(id)}
        header={
          <RowGroup>
            <ListRow
              title={t('chat.newGroup')}
              leading={<IconAvatar icon="people" />}
              hasChevron
              onPress={() => navigation.replace('NewGroup')}
            />
          </RowGroup>
        }
      />
    </Screen>
  );
}
