import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  IconAvatar,
  IconButton,
  ListRow,
  RowGroupItem,
  Screen,
  ScreenFooter,
  ScreenList,
  StackHeader,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useConfirmation, useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/joinDetails';
import type { Mutation } from '../../services/sync/mutation';
import { useUnsentMutations } from './useUnsentMutations';

function PendingEditRow({
  mutation: { id, title, status, createdAt, writes },
}: {
  mutation: Mutation;
}) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const { sync } = useSession();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const hasFailed = status === 'failed';

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('common.discardTitle'),
      message: t('settings.discardEditMessage', { title }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed && !(await sync.discardMutation(id)))
      showToast(t('settings.editAlreadySent'), 'info');
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        hasFailed && t('settings.sendFailed'),
        t(`settings.editKind.${writes[0]?.kind ?? 'update'}`),
        formatTimeAgo(createdAt),
      )}
      leading={
        <IconAvatar
          icon={hasFailed ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={hasFailed ? 'error' : 'warning'}
        />
      }
      control={
        <IconButton
          icon="trash-outline"
          variant="muted"
          label={t('settings.discardEdit', { title })}
          onPress={confirmDiscard}
        />
      }
    />
  );
}

export function PendingEditsScreen() {
  const { t } = useTranslation();
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const mutations = useUnsentMutations();
  return (
    <Screen>
      <StackHeader title={t('settings.pendingEdits')} />
      <OfflineBanner />
      {mutations.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={t('settings.allSyncedTitle')}
          message={t('settings.allSyncedMessage')}
        />
      ) : (
        <>
          <ScreenList
            data={mutations}
            keyExtractor={mutation => mutation.id}
            renderItem={({ item, index }) => (
              <RowGroupItem index={index} rowCount={mutations.length}>
                <PendingEditRow mutation={item} />
              </RowGroupItem>
            )}
          />
          <ScreenFooter>
            <Button
              icon="refresh"
              label={t('common.retry')}
              disabled={!isOnline}
              onPress={() => sync.reconnect()}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
