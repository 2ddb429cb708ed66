import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import { ExternalBadge } from '../../components/chat/ExternalBadge';
import { Inline, Stack, StackHeader, Text, Touchable } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import {
  getConversationTitle,
  getOtherProfiles,
  hasExternalMember,
  type Conversation,
} from '../../domain/conversation';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { getFirstName } from './useChatLabels';

export function ConversationHeader({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, workgroupId } = useSession();
  const { id: conversationId, kind } = conversation;
  const title = getConversationTitle(conversation, userId);

  function formatSubtitle() {
    const profiles = getOtherProfiles(conversation, userId);
    if (kind === 'direct') return profiles[0]?.company;
    if (profiles.length === 0) return t('chat.you');
    return t('chat.namesAndYou', { names: profiles.map(getFirstName).join(', ') });
  }

  const summary = (
    <Inline gap="md" style={styles.summary}>
      <ConversationAvatar kind={kind} title={title} />
      <Stack fill>
        <Text variant="rowTitle" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {formatSubtitle()}
        </Text>
      </Stack>
    </Inline>
  );
  const groupLink = (
    <Touchable
      label={`${title}, ${t('chat.groupInfo')}`}
      onPress={() => navigation.navigate('GroupInfo', { conversationId })}
    >
      {summary}
    </Touchable>
  );

  return (
    <>
      <StackHeader title={kind === 'group' ? groupLink : summary}>
        {hasExternalMember(conversation, workgroupId) && <ExternalBadge />}
      </StackHeader>
      <Divider bold />
    </>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: MIN_TOUCH_SIZE } });
