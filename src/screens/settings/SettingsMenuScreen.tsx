import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Avatar,
  Badge,
  ListRow,
  NavigationRow,
  RowGroup,
  Screen,
  ScreenContent,
  Section,
  StackHeader,
  Text,
} from '../../components/ui';
import { useOutbox } from '../../context/ChatContext';
import { useConfirmation } from '../../context/FeedbackContext';
import { usePhotoUploadQueue } from '../../context/PhotoUploadContext';
import { useSession, useSessionManager } from '../../context/SessionContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useObservable } from '../../hooks/useObservable';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/routes';
import { AdminSection } from './AdminSection';
import { PreferencesSection } from './PreferencesSection';
import { useUnsentMutations } from './useUnsentMutations';

export function SettingsMenuScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const workgroup = useRecord('workgroups', useSession().workgroupId);
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const unsentCount = useUnsentMutations().length;
  const uploadCount = useObservable(usePhotoUploadQueue().uploads).length;
  const messageCount = useObservable(useOutbox().entries).length;

  async function confirmSignOut() {
    const count = unsentCount + uploadCount + messageCount;
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage'),
      confirmLabel: t(count > 0 ? 'settings.discardAndSignOut' : 'settings.signOutNow'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await sessionManager.signOut();
  }

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <OfflineBanner />
      <ScreenContent>
        <RowGroup>
          <ListRow
            title={user.name}
            subtitle={joinDetails(workgroup?.name, t(`settings.role.${user.role}`))}
            leading={<Avatar name={user.name} size={56} isFilled />}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <PreferencesSection />
        <Section title={t('settings.account')}>
          <RowGroup>
            <NavigationRow
              icon="cloud-upload-outline"
              tone="warning"
              title={t('settings.pendingEdits')}
              trailing={unsentCount > 0 && <Badge tone="warning" label={String(unsentCount)} />}
              onPress={() => navigation.navigate('PendingEdits')}
            />
            <NavigationRow
              icon="download-outline"
              tone="success"
              title={t('common.import')}
              onPress={() => navigation.navigate('Import', {})}
            />
            <NavigationRow
              icon="lock-closed-outline"
              tone="info"
              title={t('settings.changePassword')}
              onPress={() => navigation.navigate('PasswordEditor')}
            />
          </RowGroup>
        </Section>
        {user.role === 'admin' && <AdminSection />}
        <RowGroup>
          <NavigationRow
            icon="log-out-outline"
            tone="error"
            title={t('settings.signOut')}
            isDestructive
            hasChevron={false}
            onPress={confirmSignOut}
          />
        </RowGroup>
        <Text variant="caption" color="textSecondary" align="center">{`Keelson ${version}`}</Text>
      </ScreenContent>
    </Screen>
  );
}
