import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Badge, Chip, Icon, IconAvatar, Inline, Stack, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { isActivityEditable, type Activity } from '../../domain/activity';
import { getBoatTitle } from '../../domain/boat';
import type { Contact } from '../../domain/contact';
import { useBoat } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/tokens';
import { ActivityMenu } from './ActivityMenu';
import { ACTIVITY_STYLES } from './activityStyles';
import { ActivityText } from './ActivityText';

export function ActivityRow({ contact, activity }: { contact: Contact; activity: Activity }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormat();
  const navigation = useNavigation();
  const { userId } = useSession();
  const author = useRecord('users', activity.byUserId);
  const boat = useBoat(activity.boatId);
  const { type, at, fromColumnName, toColumnName } = activity;

  return (
    <Inline gap="md" style={styles.row}>
      <IconAvatar {...ACTIVITY_STYLES[type]} />
      <Stack fill gap="xs">
        <Inline>
          <Stack fill>
            <Inline wrap>
              <Text variant="label">{t(`contacts.activity.${type}`)}</Text>
              <SyncBadge collection="activities" id={activity.id} />
            </Inline>
            <Text variant="caption" color="textSecondary">
              {joinDetails(author?.name, `${formatShortDate(at)}, ${formatTime(at)}`)}
            </Text>
          </Stack>
          {isActivityEditable(activity, userId) && (
            <ActivityMenu contact={contact} activity={activity} />
          )}
        </Inline>
        {activity.text !== '' && <ActivityText activity={activity} />}
        {fromColumnName !== null && toColumnName !== null && (
          <Inline wrap gap="xs">
            <Badge label={fromColumnName} />
            <Icon name="arrow-forward" size={14} color="textSecondary" />
            <Badge tone="primary" label={toColumnName} />
          </Inline>
        )}
        {boat && (
          <Stack style={styles.boat}>
            <Chip
              icon="boat-outline"
              label={getBoatTitle(boat)}
              onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
            />
          </Stack>
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: spacing.md },
  boat: { alignSelf: 'flex-start', maxWidth: '100%' },
});
