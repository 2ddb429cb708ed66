import { useTranslation } from 'react-i18next';
import { BerthRow } from '../../components/berths/BerthRow';
import { BerthSummary } from '../../components/berths/BerthSummary';
import { FittingBoatsSection } from '../../components/berths/FittingBoatsSection';
import { ListerRow } from '../../components/marketplace/ListerRow';
import { SharingRow } from '../../components/marketplace/SharingRow';
import { ReassignButton } from '../../components/members/ReassignButton';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconButton, RowGroup, Screen, ScreenContent, StackHeader } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { getBerthTitle } from '../../domain/berth';
import { isListerOrAdmin } from '../../domain/user';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { deleteBerth, updateBerth } from '../../services/berths';

export function BerthDetailScreen({
  route: {
    params: { berthId },
  },
  navigation,
}: ScreenProps<'BerthDetail'>) {
  const { t } = useTranslation();
  const session = useSession();
  const user = useCurrentUser();
  const deleteAndClose = useDeleteAndClose();
  const berth = useRecord('berths', berthId);
  if (!berth) return <MissingRecordScreen collection="berths" />;

  const confirmAndDelete = () =>
    deleteAndClose(getBerthTitle(berth), t('berths.deleteMessage'), () =>
      deleteBerth(session, berth),
    );

  return (
    <Screen>
      <StackHeader>
        <ReassignButton
          record={{ collection: 'berths', id: berthId }}
          ownerUserId={berth.listerUserId}
        />
        <IconButton
          icon="pencil"
          label={t('common.edit')}
          onPress={() => navigation.navigate('BerthEditor', { berthId })}
        />
        {isListerOrAdmin(user, berth) && (
          <IconButton
            icon="trash-outline"
            label={t('berths.deleteBerth')}
            onPress={confirmAndDelete}
          />
        )}
      </StackHeader>
      <OfflineBanner />
      <ScreenContent>
        <BerthSummary berth={berth} />
        <RowGroup>
          <SharingRow
            collection="berths"
            isShared={berth.sharedToMarketplace}
            preview={<BerthRow berth={berth} />}
            onChange={sharedToMarketplace => updateBerth(session, berth, { sharedToMarketplace })}
          />
          <ListerRow listerUserId={berth.listerUserId} />
        </RowGroup>
        <FittingBoatsSection berth={berth} />
      </ScreenContent>
    </Screen>
  );
}
