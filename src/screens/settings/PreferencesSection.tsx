import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalePickerSheet } from '../../components/form';
import { ActionSheet, Banner, NavigationRow, RowGroup, Section, Toggle } from '../../components/ui';
import { useAdapters } from '../../context/AdaptersContext';
import { usePushPermission } from '../../context/PushContext';
import { useSession } from '../../context/SessionContext';
import { LOCALE_NAMES } from '../../domain/locale';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { updateProfile } from '../../services/account';
import { appearanceSchema, useTheme } from '../../theme/ThemeContext';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function PreferencesSection() {
  const { t } = useTranslation();
  const session = useSession();
  const user = useCurrentUser();
  const { systemLinks } = useAdapters();
  const { appearance, changeAppearance } = useTheme();
  const pushPermission = usePushPermission();
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isPushAvailable = pushPermission !== 'unavailable';

  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <NavigationRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LOCALE_NAMES[user.locale]}
          onPress={() => setOpenSheet('language')}
        />
        <NavigationRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          subtitle={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <NavigationRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          subtitle={t(
            isPushAvailable ? 'settings.notificationsHint' : 'settings.notificationsUnavailable',
          )}
          hasChevron={false}
          control={
            isPushAvailable && (
              <Toggle
                label={t('settings.notifications')}
                value={user.notificationsEnabled}
                onChange={notificationsEnabled =>
                  updateProfile(session, user, { notificationsEnabled })
                }
              />
            )
          }
        />
      </RowGroup>
      {pushPermission === 'denied' && user.notificationsEnabled && (
        <Banner
          tone="warning"
          message={t('settings.notificationsDenied')}
          action={{ label: t('common.openSettings'), onPress: () => systemLinks.openAppSettings() }}
        />
      )}
      <LocalePickerSheet
        isOpen={openSheet === 'language'}
        title={t('settings.language')}
        onClose={closeSheet}
        selectedValue={user.locale}
        onSelect={locale => updateProfile(session, user, { locale })}
      />
      <ActionSheet
        isOpen={openSheet === 'appearance'}
        title={t('settings.appearance')}
        onClose={closeSheet}
        actions={appearanceSchema.options.map(option => ({
          icon: APPEARANCE_ICONS[option],
          title: t(`settings.appearance.${option}`),
          isSelected: option === appearance,
          onPress: () => changeAppearance(option),
        }))}
      />
    </Section>
  );
}
