import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberPickerSheet } from '../../components/members/MemberPicker';
import { NavigationRow, RowGroup, Toggle } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useConfirmation, useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { User } from '../../domain/user';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import {
  changeMemberRole,
  reassignMemberRecords,
  setMemberSuspension,
} from '../../services/members';

export function MemberActions({
  member,
  canChangeAccess,
}: {
  member: User;
  canChangeAccess: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const otherMembers = useActiveMembers().filter(({ id }) => id !== member.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentUser = member.id === session.userId;

  async function changeRole(isAdmin: boolean) {
    const isConfirmed =
      !isCurrentUser ||
      (await requestConfirmation({
        title: t('settings.resignTitle'),
        message: t('settings.resignMessage'),
        confirmLabel: t('common.continue'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await changeMemberRole(session, member.id, isAdmin ? 'admin' : 'member');
    if (isCurrentUser) navigation.navigate('Settings', undefined, { pop: true });
  }

  async function confirmSuspension() {
    const isConfirmed = await requestConfirmation({
      title: t('settings.suspendTitle', { name: member.name }),
      message: t('settings.suspendMessage'),
      confirmLabel: t('settings.suspendNow'),
      isDestructive: true,
    });
    if (isConfirmed) await setMemberSuspension(session, member.id, true);
  }

  async function confirmReassignment(toUserId: string) {
    const toName = otherMembers.find(({ id }) => id === toUserId)?.name;
    const isConfirmed = await requestConfirmation({
      title: t('settings.reassignAll'),
      message: t('settings.reassignAllMessage', { fromName: member.name, toName }),
      confirmLabel: t('settings.reassign'),
    });
    if (!isConfirmed) return;
    showToast(
      t('settings.reassignedCount', {
        count: await reassignMemberRecords(session, member.id, toUserId),
      }),
    );
  }

  if (otherMembers.length === 0) return null;
  return (
    <>
      <RowGroup>
        {canChangeAccess && (
          <NavigationRow
            icon="shield-checkmark-outline"
            title={t('settings.role.admin')}
            subtitle={t('settings.adminHint')}
            hasChevron={false}
            control={
              <Toggle
                label={t('settings.role.admin')}
                value={member.role === 'admin'}
                disabled={!isOnline}
                onChange={changeRole}
              />
            }
          />
        )}
        <NavigationRow
          icon="swap-horizontal"
          tone="info"
          title={t('settings.reassignAll')}
          subtitle={t('settings.reassignAllHint')}
          disabled={!isOnline}
          onPress={() => setIsPickerOpen(true)}
        />
        {canChangeAccess && !isCurrentUser && member.active && (
          <NavigationRow
            icon="pause"
            tone="error"
            title={t('settings.suspend')}
            isDestructive
            hasChevron={false}
            disabled={!isOnline}
            onPress={confirmSuspension}
          />
        )}
        {canChangeAccess && !member.active && (
          <NavigationRow
            icon="play"
            tone="success"
            title={t('settings.restore')}
            hasChevron={false}
            disabled={!isOnline}
            onPress={() => setMemberSuspension(session, member.id, false)}
          />
        )}
      </RowGroup>
      <MemberPickerSheet
        isOpen={isPickerOpen}
        title={t('settings.reassignAll')}
        excludedUserId={member.id}
        onClose={() => setIsPickerOpen(false)}
        onSelect={confirmReassignment}
      />
    </>
  );
}
