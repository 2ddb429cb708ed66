import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { DealRow } from '../../components/deals/DealRow';
import { ReassignButton } from '../../components/members/ReassignButton';
import { ContactQuotesSection } from '../../components/quotes/ContactQuotesSection';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RowGroupItem, Screen, ScreenList, Stack, StackHeader, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useOpenCards } from '../../hooks/useOpenCards';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ActivityRow } from './ActivityRow';
import { ContactActions } from './ContactActions';
import { ContactDetailsPanel } from './ContactDetailsPanel';
import { ContactHeading } from './ContactHeading';
import { HabitsPanel } from './HabitsPanel';
import { LinkedBoatsSection } from './LinkedBoatsSection';
import { MatchesSection } from './MatchesSection';
import { OwnerControls } from './OwnerControls';
import { TimelineFooter } from './TimelineFooter';
import { useTimeline } from './useTimeline';

/** The scroll offset at which the contact's name has left the screen. */
const HEADING_HEIGHT = 56;

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { contactId } = route.params;
  const contact = useRecord('contacts', contactId);
  const openCards = useOpenCards().filter(card => card.contactId === contactId);
  const timeline = useTimeline(contactId);
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);
  if (!contact) return <MissingRecordScreen collection="contacts" />;

  const isOwner = contact.ownerUserId === userId;
  return (
    <Screen>
      <StackHeader title={isHeadingVisible ? undefined : contact.name}>
        {isOwner && <OwnerControls contact={contact} />}
        <ReassignButton
          record={{ collection: 'contacts', id: contactId }}
          ownerUserId={contact.ownerUserId}
        />
      </StackHeader>
      <OfflineBanner />
      <ScreenList
        data={timeline.activities}
        keyExtractor={activity => activity.id}
        onScroll={event => setIsHeadingVisible(event.nativeEvent.contentOffset.y < HEADING_HEIGHT)}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <ContactHeading contact={contact} />
            <ContactActions contact={contact} />
            <ContactDetailsPanel contact={contact} />
            <HabitsPanel habits={contact.habits} />
            <MatchesSection contact={contact} isOwner={isOwner} />
            {openCards.length > 0 && (
              <PreviewSection
                title={t('contacts.openDeals')}
                items={openCards}
                previewCount={3}
                getKey={card => card.id}
                renderRow={card => <DealRow card={card} />}
              />
            )}
            <ContactQuotesSection contact={contact} />
            <LinkedBoatsSection contact={contact} />
            <Text variant="section" role="heading">
              {t('contacts.timeline')}
            </Text>
          </Stack>
        }
        renderItem={({ item: activity, index }) => (
          <RowGroupItem index={index} rowCount={timeline.activities.length}>
            {/* The key resets the translation state of a recycled row. */}
            <ActivityRow key={activity.id} contact={contact} activity={activity} />
          </RowGroupItem>
        )}
        ListFooterComponent={<TimelineFooter timeline={timeline} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
