import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Screen, StackHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ConversationLoader } from './ConversationLoader';
import { useGroupActions } from './useGroupActions';
import { UserDirectory } from './UserDirectory';

export function AddGroupMemberScreen({ route }: ScreenProps<'AddGroupMember'>) {
  const { t } = useTranslation();
  const { addMember } = useGroupActions();
  return (
    <ConversationLoader conversationId={route.params.conversationId}>
      {group => (
        <Screen>
          <StackHeader title={t('chat.addMember')} />
          <OfflineBanner message={t('common.needsConnection')} />
          <UserDirectory
            selectedUserIds={group.memberIds}
            onSelect={user => addMember(group, user)}
          />
        </Screen>
      )}
    </ConversationLoader>
  );
}
