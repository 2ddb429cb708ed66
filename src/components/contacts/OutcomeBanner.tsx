import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../domain/calendarDate';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Banner } from '../ui';

/** Confirms the call or email just logged, and offers to add a call's outcome until it has one. */
export function OutcomeBanner({ activityId }: { activityId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const activity = useRecord('activities', activityId);
  const contact = useRecord('contacts', activity?.contactId);
  if (!activity || !contact || activity.text !== '' || toCalendarDate(activity.at) !== today)
    return null;

  if (activity.type === 'email')
    return <Banner tone="success" message={t('contacts.emailLogged', { name: contact.name })} />;
  return (
    <Banner
      tone="success"
      message={t('contacts.callLogged', { name: contact.name })}
      action={{
        label: t('contacts.addOutcome'),
        onPress: () =>
          navigation.navigate('NoteEditor', { contactId: contact.id, activityId: activity.id }),
      }}
    />
  );
}
