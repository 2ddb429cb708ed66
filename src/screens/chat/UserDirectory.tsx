import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ExternalBadge } from '../../components/chat/ExternalBadge';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import {
  Avatar,
  Icon,
  ListRow,
  RowGroupItem,
  ScreenList,
  ScreenToolbar,
  SearchField,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { ChatUser } from '../../domain/chatContracts';
import { filterByQuery } from '../../domain/searchText';
import type { User } from '../../domain/user';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useIsLoaded, useRecord } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import { EmailLookup } from './EmailLookup';

interface UserDirectoryProps {
  /** Makes each row a choice. */
  selectedUserIds?: string[];
  header?: ReactElement;
  onSelect: (user: ChatUser) => unknown;
}

/** An address matches from its start, so that a similar colleague cannot hide the lookup. */
function filterColleagues(colleagues: User[], query: string): readonly User[] {
  return query.includes('@')
    ? colleagues.filter(({ email }) => email.startsWith(query.trim().toLowerCase()))
    : filterByQuery(colleagues, query, ({ name, email }) => `${name} ${email}`);
}

/** Finds colleagues by name, and external users by their exact email. */
export function UserDirectory({ selectedUserIds, header, onSelect }: UserDirectoryProps) {
  const { t } = useTranslation();
  const { userId, workgroupId } = useSession();
  const company = useRecord('workgroups', workgroupId)?.name ?? '';
  const colleagues = useActiveMembers().filter(({ id }) => id !== userId);
  const isLoaded = useIsLoaded('users');
  const [query, setQuery] = useState('');
  const matches = filterColleagues(colleagues, query);

  function renderUser(user: ChatUser, subtitle = user.company) {
    const isSelected = selectedUserIds?.includes(user.id);
    return (
      <ListRow
        title={user.name}
        subtitle={subtitle}
        leading={<Avatar name={user.name} />}
        trailing={
          <>
            {!colleagues.some(({ id }) => id === user.id) && <ExternalBadge />}
            {isSelected === false && <Icon name="ellipse-outline" size={24} color="control" />}
          </>
        }
        isSelected={isSelected}
        onPress={() => onSelect(user)}
      />
    );
  }

  if (!isLoaded) return <CacheLoadState />;
  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('chat.nameOrEmail')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      {query !== '' && matches.length === 0 ? (
        <EmailLookup key={query} email={query} renderUser={renderUser} />
      ) : (
        <ScreenList
          data={matches}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={query === '' ? header : null}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={
            <Text variant="small" color="textSecondary" style={styles.hint}>
              {t('chat.externalHint')}
            </Text>
          }
          renderItem={({ item: { id, name, email }, index }) => (
            <RowGroupItem index={index} rowCount={matches.length}>
              {renderUser({ id, name, company }, email)}
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  hint: { paddingTop: spacing.md },
});
