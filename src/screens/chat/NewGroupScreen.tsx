import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, Form, SubmitButton, TextField, useFormField } from '../../components/form';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  Chip,
  ChipBar,
  Screen,
  ScreenFooter,
  ScreenToolbar,
  StackHeader,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { groupInputSchema, type ChatUser } from '../../domain/chatContracts';
import type { ScreenProps } from '../../navigation/routes';
import { createGroup } from '../../services/chat/conversations';
import { UserDirectory } from './UserDirectory';

function MembersField() {
  const { value: members, setValue, error } = useFormField<ChatUser[]>('members');
  const memberIds = members.map(({ id }) => id);

  function toggleMember(user: ChatUser) {
    setValue(
      memberIds.includes(user.id) ? members.filter(({ id }) => id !== user.id) : [user, ...members],
    );
  }

  return (
    <>
      {error !== undefined && (
        <ScreenToolbar>
          <Banner tone="error" message={error} />
        </ScreenToolbar>
      )}
      <UserDirectory selectedUserIds={memberIds} onSelect={toggleMember} />
      <ChipBar>
        {members.map(member => (
          <Chip
            key={member.id}
            isSelected
            icon="close"
            label={member.name}
            onPress={() => toggleMember(member)}
          />
        ))}
      </ChipBar>
    </>
  );
}

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const [requestId] = useState(() => session.sync.createId());
  return (
    <Form
      schema={groupInputSchema}
      initialValues={{ name: '', members: [] }}
      onSubmit={async group =>
        navigation.replace('Conversation', {
          conversationId: await createGroup(session, requestId, group),
        })
      }
    >
      <DiscardGuard />
      <Screen>
        <StackHeader title={t('chat.newGroup')} />
        <OfflineBanner message={t('common.needsConnection')} />
        <ScreenToolbar>
          <TextField name="name" label={t('chat.groupName')} icon="people-outline" />
        </ScreenToolbar>
        <MembersField />
        <ScreenFooter>
          <SubmitButton label={t('chat.createGroup')} disabled={!isOnline} />
        </ScreenFooter>
      </Screen>
    </Form>
  );
}
