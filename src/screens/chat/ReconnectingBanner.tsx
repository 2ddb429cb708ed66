import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/ui';
import { spacing } from '../../theme/tokens';

export function ReconnectingBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="sync-outline"
      message={t('chat.reconnecting')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
