import { useTranslation } from 'react-i18next';
import { CacheSectionLoadState } from '../../components/sync/CacheLoadState';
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
import { useIsLoaded, useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { MemberActions } from './MemberActions';
import { MemberSummary } from './MemberSummary';

function RecordCounts({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const contacts = useRecords('contacts').filter(contact => contact.ownerUserId === userId);
  const cards = useRecords('cards').filter(card => card.ownerUserId === userId);
  const boats = useRecords('boats').filter(boat => boat.listerUserId === userId);
  if (!useIsLoaded('contacts', 'cards', 'boats')) return <CacheSectionLoadState />;
  return (
    <Inline>
      <FigureTile value={contacts.length} label={t('common.contacts')} />
      <FigureTile value={cards.length} label={t('common.deals')} />
      <FigureTile value={boats.length} label={t('common.boats')} />
    </Inline>
  );
}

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
  if (!member) return <MissingRecordScreen collection="users" />;
  const isDeactivated = listInactiveReasons(member).includes('operator');

  return (
    <Screen>
      <StackHeader />
      <OfflineBanner message={t('settings.membersOffline')} />
      <ScreenContent>
        <MemberSummary member={member} />
        <RecordCounts userId={userId} />
        {isLastAdmin && <Banner tone="info" message={t('settings.lastAdminHint')} />}
        {isDeactivated && <Banner tone="info" message={t('settings.deactivatedHint')} />}
        <MemberActions member={member} canChangeAccess={!isLastAdmin && !isDeactivated} />
      </ScreenContent>
    </Screen>
  );
}
