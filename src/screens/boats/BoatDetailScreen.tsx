import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatDetailLayout } from '../../components/boats/BoatDetailLayout';
import { BOAT_STATUS_STYLES, BoatStatusBadge } from '../../components/boats/BoatStatusBadge';
import { ReassignSheet } from '../../components/members/ReassignSheet';
import { SendBrochureButton } from '../../components/quotes/SendBrochureButton';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ActionSheet, Touchable } from '../../components/ui';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { boatStatusSchema, getBoatTitle, type Boat } from '../../domain/boat';
import { isListerOrAdmin } from '../../domain/user';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { copyBoat, deleteBoat, updateBoat } from '../../services/boats';
import { BoatOverview } from './BoatOverview';
import { createBoatScreen } from './createBoatScreen';
import { EncyclopaediaSheet } from './EncyclopaediaSheet';
import { NetworkBoatDetail } from './NetworkBoatDetail';
import { AddPhotosButton } from './photos/AddPhotosButton';

function OwnBoatDetail({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const user = useCurrentUser();
  const canReassign = useActiveMembers().some(member => member.id !== boat.listerUserId);
  const showToast = useToast();
  const deleteAndClose = useDeleteAndClose();
  const [openSheet, setOpenSheet] = useState<
    'menu' | 'status' | 'encyclopaedia' | 'reassign' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const boatId = boat.id;

  async function copyAndOpen() {
    const copyId = await copyBoat(session, boat);
    navigation.dispatch(StackActions.push('BoatDetail', { boatId: copyId }));
    showToast(t('boats.copied'));
  }

  const confirmAndDelete = () =>
    deleteAndClose(getBoatTitle(boat), t('boats.deleteMessage'), () => deleteBoat(session, boat));

  return (
    <>
      <BoatDetailLayout
        boat={boat}
        headerActions={[
          {
            icon: 'pencil',
            label: t('common.edit'),
            onPress: () => navigation.navigate('BoatEditor', { boatId }),
          },
          {
            icon: 'ellipsis-horizontal',
            label: t('common.moreActions'),
            onPress: () => setOpenSheet('menu'),
          },
        ]}
        emptyGalleryAction={<AddPhotosButton boatId={boatId} />}
        badges={
          <>
            <SyncBadge collection="boats" id={boatId} />
            <Touchable
              label={`${t('boats.field.status')}, ${t(`boats.status.${boat.status}`)}`}
              hitSlop={10}
              onPress={() => setOpenSheet('status')}
            >
              <BoatStatusBadge status={boat.status} />
            </Touchable>
          </>
        }
        footerAction={<SendBrochureButton boat={boat} />}
      >
        <BoatOverview boat={boat} />
      </BoatDetailLayout>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={getBoatTitle(boat)}
        onClose={closeSheet}
        actions={[
          {
            icon: 'pricetag-outline',
            title: t('boats.changeStatus'),
            subtitle: t(`boats.status.${boat.status}`),
            onPress: () => setOpenSheet('status'),
          },
          {
            icon: 'book-outline',
            title: t('boats.fillFromEncyclopaedia'),
            subtitle: t('boats.fillHint'),
            onPress: () => setOpenSheet('encyclopaedia'),
          },
          {
            icon: 'copy-outline',
            title: t('boats.copyBoat'),
            subtitle: t('boats.copyHint'),
            onPress: copyAndOpen,
          },
          user.role === 'admin' &&
            canReassign && {
              icon: 'swap-horizontal',
              title: t('settings.reassign'),
              onPress: () => setOpenSheet('reassign'),
            },
          isListerOrAdmin(user, boat) && {
            icon: 'trash-outline',
            title: t('boats.deleteBoat'),
            isDestructive: true,
            onPress: confirmAndDelete,
          },
        ]}
      />
      <ActionSheet
        isOpen={openSheet === 'status'}
        title={t('boats.changeStatus')}
        onClose={closeSheet}
        actions={boatStatusSchema.options.map(status => ({
          ...BOAT_STATUS_STYLES[status],
          title: t(`boats.status.${status}`),
          subtitle: t(`boats.statusEffect.${status}`),
          isSelected: status === boat.status,
          onPress: () => updateBoat(session, boat, { status }),
        }))}
      />
      <ReassignSheet
        record={{ collection: 'boats', id: boatId }}
        ownerUserId={boat.listerUserId}
        isOpen={openSheet === 'reassign'}
        onClose={closeSheet}
      />
      {openSheet === 'encyclopaedia' && (
        <EncyclopaediaSheet
          boatId={boatId}
          currentSpecs={boat}
          onFill={changes => updateBoat(session, boat, changes)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export const BoatDetailScreen = createBoatScreen(function BoatDetail({ boat }) {
  const isOwnBoat = boat.workgroupId === useSession().workgroupId;
  return isOwnBoat ? <OwnBoatDetail boat={boat} /> : <NetworkBoatDetail boat={boat} />;
});
