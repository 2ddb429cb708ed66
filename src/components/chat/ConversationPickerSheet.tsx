import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConversationList } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import {
  getConversationTitle,
  hasExternalMember,
  type Conversation,
} from '../../domain/conversation';
import { filterByQuery } from '../../domain/searchText';
import { useAction } from '../../hooks/useAction';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useDirectConversationId } from '../../hooks/useOpenDirectConversation';
import { BottomSheet, LoadState, PickerList, type BottomSheetProps } from '../ui';
import { ConversationAvatar } from './ConversationAvatar';
import { ExternalBadge } from './ExternalBadge';

interface Recipient {
  key: string;
  kind: Conversation['kind'];
  title: string;
  isExternal: boolean;
  getConversationId: () => Promise<string>;
}

/** The user's conversations, then the colleagues with whom they have no direct one yet. */
function useRecipients(): Recipient[] {
  const { userId, workgroupId } = useSession();
  const { conversations } = useConversationList();
  const getDirectConversationId = useDirectConversationId();
  const directUserIds = new Set(
    conversations.flatMap(({ kind, memberIds }) => (kind === 'direct' ? memberIds : [])),
  );
  const colleagues = useActiveMembers().filter(({ id }) => id !== userId && !directUserIds.has(id));
  return [
    ...conversations.map(conversation => ({
      key: conversation.id,
      kind: conversation.kind,
      title: getConversationTitle(conversation, userId),
      isExternal: hasExternalMember(conversation, workgroupId),
      getConversationId: () => Promise.resolve(conversation.id),
    })),
    ...colleagues.map(({ id, name }) => ({
      key: id,
      kind: 'direct' as const,
      title: name,
      isExternal: false,
      getConversationId: () => getDirectConversationId(id),
    })),
  ];
}

function RecipientList({
  recipients,
  onSelect,
}: {
  recipients: Recipient[];
  onSelect: (recipient: Recipient) => void;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <PickerList
      items={filterByQuery(recipients, query, ({ title }) => title)}
      searchPlaceholder={t('common.search')}
      onChangeQuery={setQuery}
      getKey={({ key }) => key}
      getRowProps={recipient => ({
        title: recipient.title,
        leading: <ConversationAvatar kind={recipient.kind} title={recipient.title} />,
        trailing: recipient.isExternal && <ExternalBadge />,
        onPress: () => onSelect(recipient),
      })}
    />
  );
}

/** Closes, then calls `onSelect`. A rejected `onSelect` is reported in a toast. */
export function ConversationPickerSheet({
  onSelect,
  ...sheetProps
}: BottomSheetProps & { onSelect: (conversationId: string) => unknown }) {
  const { status, reload } = useConversationList();
  const recipients = useRecipients();
  const { runAction } = useAction();

  function selectRecipient({ getConversationId }: Recipient) {
    sheetProps.onClose();
    runAction(() => getConversationId().then(onSelect));
  }

  return (
    <BottomSheet {...sheetProps} isTall>
      {status === 'loaded' ? (
        <RecipientList recipients={recipients} onSelect={selectRecipient} />
      ) : (
        <LoadState status={status} onRetry={reload} />
      )}
    </BottomSheet>
  );
}
