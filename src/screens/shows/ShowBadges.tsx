import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Badge, Inline } from '../../components/ui';
import type { Show } from '../../domain/show';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';

export function ShowBadges({ show: { id, startDate, endDate } }: { show: Show }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const today = useToday();
  return (
    <Inline wrap gap="xs" style={styles.badges}>
      <Badge
        icon="calendar-outline"
        tone="primary"
        label={[...new Set([startDate, endDate])].map(formatShortDate).join(' – ')}
      />
      {startDate <= today && today <= endDate && (
        <Badge tone="success" label={t('shows.running')} />
      )}
      <SyncBadge collection="shows" id={id} />
    </Inline>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.sm } });
