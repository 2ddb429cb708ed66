import type { IconName } from '../../components/ui';
import type { ActivityType } from '../../domain/activity';
import type { Tone } from '../../theme/tokens';

export const ACTIVITY_STYLES: Record<ActivityType, { icon: IconName; tone: Tone }> = {
  call: { icon: 'call-outline', tone: 'success' },
  note: { icon: 'create-outline', tone: 'primary' },
  email: { icon: 'mail-outline', tone: 'success' },
  web_visit: { icon: 'eye-outline', tone: 'info' },
  enquiry: { icon: 'globe-outline', tone: 'info' },
  show_visit: { icon: 'flag-outline', tone: 'warning' },
  quote_sent: { icon: 'document-text-outline', tone: 'warning' },
  stage_change: { icon: 'albums-outline', tone: 'neutral' },
};
