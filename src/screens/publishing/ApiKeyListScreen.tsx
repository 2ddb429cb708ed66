import { useTranslation } from 'react-i18next';
import { IconAvatar, IconButton, ListRow } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { ApiKey } from '../../domain/apiKey';
import { useFormat } from '../../hooks/useFormat';
import { useApiKeys } from '../../hooks/usePublishing';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/routes';
import { revokeApiKey } from '../../services/publishing';
import { ConnectionListScreen } from './ConnectionListScreen';

function ApiKeyRow({ apiKey }: { apiKey: ApiKey }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const session = useSession();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();
  const revokeLabel = t('publishing.revokeKey', { name: apiKey.name });

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: revokeLabel,
      message: t('publishing.revokeMessage'),
      confirmLabel: t('publishing.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeApiKey(session, apiKey.id);
  }

  return (
    <ListRow
      title={apiKey.name}
      subtitle={joinDetails(`${apiKey.prefix}…`, formatShortDate(apiKey.createdAt))}
      leading={<IconAvatar icon="key-outline" />}
      control={
        <IconButton
          variant="muted"
          icon="trash-outline"
          label={revokeLabel}
          disabled={!isOnline}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

export function ApiKeyListScreen({ navigation }: ScreenProps<'ApiKeyList'>) {
  const { t } = useTranslation();
  return (
    <ConnectionListScreen
      title={t('publishing.apiKeys')}
      items={useApiKeys()}
      renderRow={apiKey => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />}
      icon="desktop-outline"
      emptyTitle={t('publishing.noKeysTitle')}
      hint={t('publishing.keysHint')}
      addAction={{ label: t('publishing.newKey'), onPress: () => navigation.navigate('NewApiKey') }}
    />
  );
}
