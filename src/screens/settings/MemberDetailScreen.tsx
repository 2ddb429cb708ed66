import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  FigureTile,
  Inline,
  Screen,
  ScreenContent,
  StackHeader,
} from '../../components/ui';
import { isActiveAdmin, listInactiveReasons } from '../../domain/user';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MemberActions } from './MemberActions';
import { MemberSummary } from './MemberSummary';

export function MemberDetailScreen({
  route: {
    params: { userId },
  },
}: ScreenProps<'MemberDetail'>) {
  const { t } = useTranslation();
  const member = useRecord('users', userId);
  const isLastAdmin = useRecords('users')
    .filter(isActiveAdmin)
    .every(admin => admin.id === userId);
  const contactCount = useRecords('contacts').filter(
    contact => contact.ownerUserId === userId,
  ).length;
  const cardCount = useRecords('cards').filter(card => card.ownerUserId === userId).length;
  const boatCount = useRecords('boats').filter(boat => boat.listerUserId === userId).length;
  if (!member) return <MissingRecordScreen collection="users" />;
  const isDeactivated = listInactiveReasons(member).includes('operator');

  return (
    <Screen>
      <StackHeader />
      <OfflineBanner message={t('settings.membersOffline')} />
      <ScreenContent>
        <MemberSummary member={member} />
        <Inline>
          <FigureTile value={contactCount} label={t('common.contacts')} />
          <FigureTile value={cardCount} label={t('common.deals')} />
          <FigureTile value={boatCount} label={t('common.boats')} />
        </Inline>
        {isLastAdmin && <Banner tone="info" message={t('settings.lastAdminHint')} />}
        {isDeactivated && <Banner tone="info" message={t('settings.deactivatedHint')} />}
        <MemberActions member={member} canChangeAccess={!isLastAdmin && !isDeactivated} />
      </ScreenContent>
    </Screen>
  );
}
