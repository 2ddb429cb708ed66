import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui';
import type { ListingState } from '../../domain/listing';

const STATE_STYLES = {
  queued: { tone: 'neutral', icon: 'time-outline' },
  synced: { tone: 'success', icon: 'checkmark' },
  error: { tone: 'error', icon: 'alert-circle' },
} as const;

/** `label` defaults to the state's name. */
export function StateBadge({ state, label }: { state: ListingState; label?: string }) {
  const { t } = useTranslation();
  return <Badge {...STATE_STYLES[state]} label={label ?? t(`publishing.state.${state}`)} />;
}
