import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { Avatar, ListRow } from '../ui';

/** Names the member who lists one of the workgroup's own boats or berths. */
export function ListerRow({ listerUserId }: { listerUserId: string }) {
  const { t } = useTranslation();
  const name = useRecord('users', listerUserId)?.name ?? '–';
  return (
    <ListRow title={name} subtitle={t('marketplace.lister')} leading={<Avatar name={name} />} />
  );
}
