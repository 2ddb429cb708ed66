import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation, useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { MAX_GROUP_SIZE, type ChatUser } from '../../domain/chatContracts';
import { getProfile, type Conversation } from '../../domain/conversation';
import { updateGroup } from '../../services/chat/conversations';

/** Membership changes. Each one asks for confirmation, since it grants or ends access to history. */
export function useGroupActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function addMember(group: Conversation, { id: userId, name }: ChatUser) {
    if (group.memberIds.includes(userId))
      return showToast(t('chat.alreadyMember', { name }), 'info');
    if (group.memberIds.length >= MAX_GROUP_SIZE) return showToast(t('chat.groupFull'), 'error');
    const isConfirmed = await requestConfirmation({
      title: t('chat.addMemberTitle', { name }),
      message: t('chat.addMemberMessage'),
      confirmLabel: t('common.add'),
    });
    if (!isConfirmed) return;
    await updateGroup(session, group.id, { type: 'addMember', userId });
    if (navigation.isFocused()) navigation.goBack();
  }

  async function removeMember(group: Conversation, userId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('chat.removeMember', { name: getProfile(group, userId).name }),
      message: t('chat.removeMemberMessage'),
      confirmLabel: t('chat.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await updateGroup(session, group.id, { type: 'removeMember', userId });
  }

  async function leaveGroup(group: Conversation) {
    const isConfirmed = await requestConfirmation({
      title: t('chat.leaveGroup'),
      message: t('chat.leaveMessage'),
      confirmLabel: t('chat.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateGroup(session, group.id, { type: 'removeMember', userId: session.userId });
    navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true });
  }

  return { addMember, removeMember, leaveGroup };
}
