import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordLocator } from '../../domain/members';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Button } from '../ui';
import { ReassignSheet } from './ReassignSheet';

/** A header button that an admin sees on a colleague's record. */
export function ReassignButton(props: { record: RecordLocator; ownerUserId: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  if (user.role !== 'admin' || user.id === props.ownerUserId) return null;
  return (
    <>
      <Button variant="link" label={t('settings.reassign')} onPress={() => setIsOpen(true)} />
      <ReassignSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
