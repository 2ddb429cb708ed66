import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui';
import { listInactiveReasons, type User } from '../../domain/user';

export function MemberBadge({ member }: { member: User }) {
  const { t } = useTranslation();
  if (listInactiveReasons(member).includes('operator'))
    return <Badge tone="error" label={t('settings.deactivated')} />;
  if (!member.active) return <Badge tone="warning" label={t('settings.suspended')} />;
  return (
    <Badge
      tone={member.role === 'admin' ? 'primary' : 'neutral'}
      label={t(`settings.role.${member.role}`)}
    />
  );
}
