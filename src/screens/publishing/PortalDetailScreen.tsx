import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  NavigationRow,
  RowGroup,
  Screen,
  ScreenContent,
  Stack,
  StackHeader,
  Text,
  LabeledValue,
  Panel,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Portal } from '../../domain/channel';
import { disconnectPortal, replaceFeedUrl, retryPortal } from '../../services/publishing';
import { createPortalScreen } from './createPortalScreen';
import { PortalRow } from './PortalRow';
import { ShareableValue } from './ShareableValue';

function PortalActions({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();

  async function confirmReplacement() {
    const isConfirmed = await requestConfirmation({
      title: t('publishing.replaceFeedUrl'),
      message: t('publishing.replaceFeedUrlMessage'),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceFeedUrl(session, portal.id);
  }

  async function confirmDisconnection() {
    const isConfirmed = await requestConfirmation({
      title: t('publishing.disconnectTitle', { name: portal.name }),
      message: t('publishing.disconnectMessage'),
      confirmLabel: t('publishing.disconnect'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnectPortal(session, portal.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup>
      <NavigationRow
        icon="create-outline"
        title={t('publishing.editPortal')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('PortalEditor', { channelId: portal.id })}
      />
      {portal.delivery === 'pull' && (
        <NavigationRow
          icon="refresh-outline"
          title={t('publishing.replaceFeedUrl')}
          hasChevron={false}
          disabled={!isOnline}
          onPress={confirmReplacement}
        />
      )}
      <NavigationRow
        icon="unlink-outline"
        tone="error"
        title={t('publishing.disconnect')}
        isDestructive
        hasChevron={false}
        disabled={!isOnline}
        onPress={confirmDisconnection}
      />
    </RowGroup>
  );
}

function PortalDetail({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const retryAction = { label: t('common.retry'), onPress: () => retryPortal(session, portal.id) };
  return (
    <Screen>
      <StackHeader title={portal.name} />
      <OfflineBanner message={t('common.needsConnection')} />
      <ScreenContent>
        <RowGroup>
          <PortalRow portal={portal} />
        </RowGroup>
        {portal.uploadError && (
          <Banner
            tone="error"
            message={t(`publishing.error.${portal.uploadError}`)}
            action={isOnline ? retryAction : undefined}
          />
        )}
        {portal.feedUrl !== null && (
          <Stack gap="sm">
            <ShareableValue
              title={t('publishing.feedUrl')}
              value={portal.feedUrl}
              shareLabel={t('publishing.shareFeedUrl')}
            />
            <Text variant="small" color="textSecondary">
              {t('publishing.feedUrlHint')}
            </Text>
          </Stack>
        )}
        {portal.uploadUrl !== null && (
          <Panel>
            <LabeledValue label={t('publishing.uploadUrl')} value={portal.uploadUrl} />
          </Panel>
        )}
        <PortalActions portal={portal} />
      </ScreenContent>
    </Screen>
  );
}

export const PortalDetailScreen = createPortalScreen(PortalDetail);
