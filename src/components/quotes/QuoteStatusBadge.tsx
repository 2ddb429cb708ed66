import { useTranslation } from 'react-i18next';
import type { QuoteStatus } from '../../domain/quote';
import type { Tone } from '../../theme/tokens';
import { Badge, type IconName } from '../ui';

export const QUOTE_STATUS_STYLES: Record<QuoteStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  sent: { tone: 'info', icon: 'paper-plane-outline' },
  accepted: { tone: 'success', icon: 'checkmark-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
};

export function QuoteStatusBadge({ status }: { status: QuoteStatus }) {
  const { t } = useTranslation();
  return <Badge {...QUOTE_STATUS_STYLES[status]} label={t(`quotes.status.${status}`)} />;
}
