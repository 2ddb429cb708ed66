import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExternalBadge } from '../../components/chat/ExternalBadge';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Avatar,
  Badge,
  IconAvatar,
  IconButton,
  Inline,
  ListRow,
  RowGroup,
  Screen,
  ScreenContent,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { getProfile, type Conversation } from '../../domain/conversation';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ConversationLoader } from './ConversationLoader';
import { useGroupActions } from './useGroupActions';

function MemberRow({ group, memberId }: { group: Conversation; memberId: string }) {
  const { t } = useTranslation();
  const { userId, workgroupId } = useSession();
  const isOnline = useIsOnline();
  const { removeMember } = useGroupActions();
  const profile = getProfile(group, memberId);
  const isManager = memberId === group.managerUserId;
  const isExternal = profile.workgroupId !== workgroupId;
  const canRemove = group.managerUserId === userId && !isManager;
  return (
    <ListRow
      title={memberId === userId ? t('chat.you') : profile.name}
      subtitle={profile.company}
      leading={<Avatar name={profile.name} />}
      control={
        canRemove && (
          <IconButton
            icon="remove-circle-outline"
            variant="muted"
            label={t('chat.removeMember', { name: profile.name })}
            disabled={!isOnline}
            onPress={() => removeMember(group, memberId)}
          />
        )
      }
    >
      {(isManager || isExternal) && (
        <Inline wrap gap="xs" style={styles.badges}>
          {isManager && <Badge tone="primary" label={t('chat.groupManager')} />}
          {isExternal && <ExternalBadge />}
        </Inline>
      )}
    </ListRow>
  );
}

function GroupInfo({ group }: { group: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { leaveGroup } = useGroupActions();
  const canManage = group.managerUserId === useSession().userId;
  const params = { conversationId: group.id };
  return (
    <Screen>
      <StackHeader title={t('chat.groupInfo')}>
        {canManage && (
          <IconButton
            icon="pencil"
            label={t('chat.renameGroup')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('GroupName', params)}
          />
        )}
      </StackHeader>
      <OfflineBanner message={t('common.needsConnection')} />
      <ScreenContent>
        <Stack gap="xs" style={styles.summary}>
          <IconAvatar icon="people" size={80} />
          <Text variant="title" align="center">
            {group.name}
          </Text>
          <Text color="textSecondary">
            {t('chat.memberCount', { count: group.memberIds.length })}
          </Text>
        </Stack>
        <RowGroup>
          {canManage && (
            <ListRow
              title={t('chat.addMember')}
              leading={<IconAvatar icon="person-add-outline" />}
              hasChevron
              disabled={!isOnline}
              onPress={() => navigation.navigate('AddGroupMember', params)}
            />
          )}
          {group.memberIds.map(memberId => (
            <MemberRow key={memberId} group={group} memberId={memberId} />
          ))}
        </RowGroup>
        <RowGroup>
          <ListRow
            title={t('chat.leaveGroup')}
            leading={<IconAvatar icon="exit-outline" tone="error" />}
            isDestructive
            disabled={!isOnline}
            onPress={() => leaveGroup(group)}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>) {
  return (
    <ConversationLoader conversationId={route.params.conversationId}>
      {group => <GroupInfo group={group} />}
    </ConversationLoader>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
  badges: { paddingTop: spacing.xs },
});
