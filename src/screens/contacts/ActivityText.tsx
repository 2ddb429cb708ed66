import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useToast } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { Activity, ActivityType } from '../../domain/activity';
import { useFormat } from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useRecords';
import { requestTranslation } from '../../services/activities';
import { getErrorCode, logError } from '../../services/errors';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** The other types hold a title or an address, not prose. */
const TRANSLATABLE_TYPES: ActivityType[] = ['note', 'call', 'email', 'enquiry', 'show_visit'];

/** An activity's text, with its translation into the user's language on request. */
export function ActivityText({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { colors } = useTheme();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  // The server translates its own copy of the text, so a queued edit must reach it first.
  const isSynced = useSyncStatus('activities', activity.id) === 'synced';
  const [isRequested, setIsRequested] = useState(false);
  const storedTranslation = activity.translations[locale];
  const translation = isRequested ? storedTranslation : undefined;
  const isTranslatable =
    isSynced && activity.lang !== locale && TRANSLATABLE_TYPES.includes(activity.type);

  async function translateText() {
    setIsRequested(true);
    if (storedTranslation) return;
    if (!isOnline) return showToast(t('common.needsConnection'), 'error');
    try {
      await requestTranslation(session, activity.id, locale);
    } catch (error) {
      logError(`Translating activity ${activity.id}`, error);
      const isConfigured = getErrorCode(error) !== 'failed-precondition';
      showToast(
        t(isConfigured ? 'contacts.translationFailed' : 'contacts.translationNotSetUp'),
        'error',
      );
    }
  }

  return (
    <>
      <Text variant="small" selectable>
        {activity.text}
      </Text>
      {translation !== undefined && (
        <Stack style={[styles.translation, { backgroundColor: colors.inset }]}>
          <Text variant="caption" color="textSecondary">
            {t('contacts.automaticTranslation')}
          </Text>
          <Text variant="small" selectable>
            {translation}
          </Text>
        </Stack>
      )}
      {translation === undefined && isTranslatable && (
        <Button
          variant="link"
          label={t('contacts.translate')}
          onPress={translateText}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  translation: { padding: spacing.sm, borderRadius: radius.sm },
  button: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
