import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, IconButton, Inline, Stack, Text, Touchable } from '../../components/ui';
import { countDaysSince, type CallSuggestion } from '../../domain/callSuggestions';
import type { Contact } from '../../domain/contact';
import { useFormat } from '../../hooks/useFormat';
import { useOutreach } from '../../hooks/useOutreach';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/tokens';

const HIGH_SCORE = 50;

interface SuggestionRowProps {
  suggestion: CallSuggestion;
  contact: Contact;
  onLogged: (activityId: string | null) => void;
}

function useReason({
  newMatchCount,
  enquiryCount,
  deadline,
  lastContactAt,
}: CallSuggestion): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const events = joinDetails(
    newMatchCount > 0 && t('today.newMatches', { count: newMatchCount }),
    enquiryCount > 0 && t('today.enquiryCount', { count: enquiryCount }),
  );
  const dueDate = deadline !== null && t('today.dealDue', { date: formatShortDate(deadline) });
  if (events || dueDate) return [events, dueDate].filter(Boolean).join('\n');
  if (lastContactAt === null) return t('today.neverContacted');
  const count = countDaysSince(lastContactAt, Date.now());
  return count === 0 ? t('today.recentlyContacted') : t('today.daysWithoutContact', { count });
}

export function SuggestionRow({ suggestion, contact, onLogged }: SuggestionRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startOutreach = useOutreach();
  const reason = useReason(suggestion);
  const { name, phones, emails } = contact;
  const { score } = suggestion;
  const type = phones.length > 0 ? 'call' : 'email';
  const address = phones[0] ?? emails[0];

  return (
    <Inline style={styles.row}>
      <Touchable
        label={t('today.suggestionLabel', { name, score, reason })}
        onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
        style={styles.summary}
      >
        <Avatar name={name} />
        <Stack fill>
          <Inline>
            <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Badge tone={score >= HIGH_SCORE ? 'success' : 'neutral'} label={String(score)} />
          </Inline>
          <Text variant="small" color="textSecondary">
            {reason}
          </Text>
        </Stack>
      </Touchable>
      {address !== undefined && (
        <IconButton
          variant="secondary"
          icon={type === 'call' ? 'call' : 'mail'}
          label={t(`today.start.${type}`, { name })}
          onPress={async () => onLogged(await startOutreach(contact, type, address))}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
