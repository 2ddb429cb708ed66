import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySection } from '../../components/sections/EmptySection';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { DealRow } from '../../components/deals/DealRow';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Screen, ScreenContent } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { listDueCards, listOpenEnquiries } from '../../domain/agenda';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOpenCards } from '../../hooks/useOpenCards';
import { useIsLoaded, useRecordsById } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { EnquiryRow } from './EnquiryRow';
import { Shortcuts } from './Shortcuts';
import { SuggestionsSection } from './SuggestionsSection';
import { TodayHeader } from './TodayHeader';
import { useRecentActivities } from './useRecentActivities';

function DeadlinesSection() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const today = useToday();
  const openCards = useOpenCards();
  const contactsById = useRecordsById('contacts');
  const cards = useMemo(
    () => listDueCards(openCards, contactsById, userId, today),
    [openCards, contactsById, userId, today],
  );
  return (
    <PreviewSection
      title={t('today.deadlines')}
      items={cards}
      previewCount={3}
      getKey={card => card.id}
      renderRow={card => <DealRow card={card} />}
    >
      {cards.length === 0 && (
        <EmptySection icon="calendar-outline" message={t('today.noDeadlines')} />
      )}
    </PreviewSection>
  );
}

function EnquiriesSection({ now }: { now: number }) {
  const { t } = useTranslation();
  const activities = useRecentActivities();
  const contactsById = useRecordsById('contacts');
  const enquiries = useMemo(
    () => listOpenEnquiries(activities, contactsById, now),
    [activities, contactsById, now],
  );
  return (
    <PreviewSection
      title={t('today.enquiries')}
      items={enquiries}
      previewCount={5}
      getKey={({ enquiry }) => enquiry.id}
      renderRow={openEnquiry => <EnquiryRow {...openEnquiry} />}
    >
      {enquiries.length === 0 && (
        <EmptySection icon="globe-outline" message={t('today.noEnquiries')} />
      )}
    </PreviewSection>
  );
}

export function TodayScreen() {
  const now = useCurrentTime();
  const isLoaded = useIsLoaded('contacts', 'boards', 'cards', 'activities');
  return (
    <Screen>
      <TodayHeader now={now} />
      <OfflineBanner />
      {isLoaded ? (
        <ScreenContent>
          <Shortcuts />
          <SuggestionsSection />
          <DeadlinesSection />
          <EnquiriesSection now={now} />
        </ScreenContent>
      ) : (
        <CacheLoadState />
      )}
    </Screen>
  );
}
