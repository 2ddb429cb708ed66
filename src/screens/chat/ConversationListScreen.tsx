import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  IconButton,
  LoadState,
  RowGroupItem,
  Screen,
  ScreenList,
  ScreenToolbar,
  SearchField,
  TabHeader,
} from '../../components/ui';
import { useConversationList } from '../../context/ChatContext';
import { ConversationRow } from './ConversationRow';
import { ReconnectingBanner } from './ReconnectingBanner';
import { SearchResults } from './SearchResults';

export function ConversationListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, conversations, isReconnecting, reload } = useConversationList();
  const [query, setQuery] = useState('');
  const openNewChat = () => navigation.navigate('NewChat');

  function renderContent() {
    if (status !== 'loaded') return <LoadState status={status} onRetry={reload} />;
    if (query.trim()) return <SearchResults query={query.trim()} />;
    if (conversations.length === 0) {
      return (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        >
          <Button icon="create-outline" label={t('chat.startChat')} onPress={openNewChat} />
        </EmptyState>
      );
    }
    return (
      <ScreenList
        data={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={conversations.length}>
            <ConversationRow conversation={item} />
          </RowGroupItem>
        )}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.chats')}>
        <IconButton icon="add" variant="primary" label={t('chat.newChat')} onPress={openNewChat} />
      </TabHeader>
      <OfflineBanner message={t('chat.offlineList')} />
      <ScreenToolbar>
        <SearchField placeholder={t('chat.searchMessages')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      {isReconnecting && <ReconnectingBanner />}
      {renderContent()}
    </Screen>
  );
}
