import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Avatar,
  Banner,
  Inline,
  ListRow,
  RowGroupItem,
  Screen,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import { useIsLoaded, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { MemberBadge } from './MemberBadge';

export function MemberListScreen({ navigation }: ScreenProps<'MemberList'>) {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded('users');
  const members = [...useRecords('users')].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
  );
  return (
    <Screen>
      <StackHeader title={t('settings.members')} />
      <OfflineBanner message={t('settings.membersOffline')} />
      {isLoaded ? (
        <ScreenList
          data={members}
          keyExtractor={member => member.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={members.length}>
              <ListRow
                title={item.name}
                subtitle={item.email}
                leading={<Avatar name={item.name} />}
                hasChevron
                onPress={() => navigation.navigate('MemberDetail', { userId: item.id })}
              >
                <Inline style={styles.badge}>
                  <MemberBadge member={item} />
                </Inline>
              </ListRow>
            </RowGroupItem>
          )}
          ListFooterComponent={
            <Banner tone="info" message={t('settings.addMemberHint')} style={styles.hint} />
          }
        />
      ) : (
        <CacheLoadState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
  hint: { marginTop: spacing.lg },
});
